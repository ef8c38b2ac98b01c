export interface Speaker {
  prepare(): void;
  /** Loops the alarm sound; resolves, once it plays, to the function that silences it. */
  play(seconds: number): Promise<() => void>;
}
