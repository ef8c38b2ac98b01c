import { Platform, Vibration } from 'react-native';

import { androidPattern, PHRASE_MS } from './buzzes';

/** Each platform reads the same array differently. */
function patternOf(buzzes: number): number[] {
  // On iOS a buzz has a fixed length, and each entry is the wait before the next.
  if (Platform.OS === 'ios') return [0, ...Array<number>(buzzes - 1).fill(PHRASE_MS)];
  // A browser starts with a buzz, not with a wait.
  if (Platform.OS === 'web') return androidPattern(buzzes).slice(1);
  return androidPattern(buzzes);
}

/** The pattern is finite, so it ends even if the app is suspended before it can cancel. */
export function vibrateFor(ms: number): () => void {
  Vibration.vibrate(patternOf(Math.floor(ms / PHRASE_MS)));
  return () => Vibration.cancel();
}
