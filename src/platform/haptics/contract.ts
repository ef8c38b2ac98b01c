/** Feedback for a press that was stored. Never throws. */
export interface Haptics {
  light(): void;
  heavy(): void;
}
