import type { ReactNode } from 'react';

export function EventCard(): ReactNode {
  return null;
}
