import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './contract';

function impact(style: ImpactFeedbackStyle): void {
  // The press is already stored; a phone that cannot buzz must not report it as failed.
  impactAsync(style).catch(() => {});
}

export const haptics: Haptics = {
  light: () => impact(ImpactFeedbackStyle.Light),
  heavy: () => impact(ImpactFeedbackStyle.Heavy),
};
