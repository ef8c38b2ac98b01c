/** A phone has the whole app in its one bundle. */
export function loadTheRest(): void {}
