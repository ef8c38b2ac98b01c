/** Whether the app is on screen. */
export interface Lifecycle {
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): () => void;
}
