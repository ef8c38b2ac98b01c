// scripts/service-worker.ts writes the worker; the development server has none.

/** The worker downloads every screen, which would slow down the first one. */
const HEAD_START_MS = 1000;

function register(): void {
  const url = `${process.env.EXPO_BASE_URL ?? ''}/sw.js`;
  // The app still runs online without it, and the next launch tries again.
  navigator.serviceWorker.register(url).catch((error: unknown) => console.warn(error));
}

if (!__DEV__ && 'serviceWorker' in navigator) {
  addEventListener('load', () => setTimeout(register, HEAD_START_MS));
}

export {};
