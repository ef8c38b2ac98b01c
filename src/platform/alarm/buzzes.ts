/** One phrase of the alarm sound. Vibration keeps the same beat. */
export const PHRASE_MS = 1500;
const BUZZ_MS = 700;

/** Android reads a pattern as wait, buzz, wait, buzz. */
export function androidPattern(buzzes: number): number[] {
  const laterBuzzes = Array.from({ length: buzzes - 1 }, () => [PHRASE_MS - BUZZ_MS, BUZZ_MS]);
  return [0, BUZZ_MS, ...laterBuzzes.flat()];
}

/** For the notification: as long as its sound. */
export const ANDROID_BUZZES = androidPattern(3);
