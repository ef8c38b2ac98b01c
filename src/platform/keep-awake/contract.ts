export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Holds may overlap. */
  hold(): () => void;
}
