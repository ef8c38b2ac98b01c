export interface Clock {
  /** Epoch milliseconds. The player can set this clock to anything at any time. */
  now(): number;
  /** Runs `task` once after `ms`; the returned function cancels it. */
  after(ms: number, task: () => void): () => void;
}
