import { spawnSync } from 'node:child_process';

/** Nothing here needs a network, but by default the CLI checks versions and fetches DevTools. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI in this terminal. If it fails, so does the calling script. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...OFFLINE, ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
