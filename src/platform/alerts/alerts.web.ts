import type { TimerAlerts } from './contract';

/** A browser cannot schedule a notification without a push server, so it never asks to. */
export const alerts: TimerAlerts = {
  schedule: async () => {},
  cancel: async () => {},
  access: async () => 'unsupported',
  request: async () => 'unsupported',
  openSettings: async () => {},
};
