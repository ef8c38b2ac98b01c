import type { Page } from '@playwright/test';

/** Records what the app asks of the browser: sound, vibration and the wake lock. */
export async function watchDevice(page: Page) {
  await page.addInitScript(() => {
    const seen = { sounds: 0, vibrations: 0, wakeLocks: 0 };
    const locks = new Set<{ release(): Promise<void> }>();
    let visibility = 'visible';

    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      if (this.buffer!.duration > 0.5) seen.sounds++;
      return start.apply(this, parameters);
    };

    // Taps buzz too, but only the alarm has a pattern.
    navigator.vibrate = (pattern) => {
      if (Array.isArray(pattern) && pattern.length > 3) seen.vibrations++;
      return true;
    };

    navigator.wakeLock.request = async () => {
      const lock = Object.assign(new EventTarget(), {
        released: false,
        async release() {
          if (!locks.delete(lock)) return;
          lock.released = true;
          seen.wakeLocks--;
          lock.dispatchEvent(new Event('release'));
        },
      });
      locks.add(lock);
      seen.wakeLocks++;
      return lock;
    };

    Object.defineProperty(document, 'visibilityState', { get: () => visibility });
    Object.defineProperty(document, 'hidden', { get: () => visibility === 'hidden' });

    function setVisibility(state) {
      visibility = state;
      // As a browser does.
      if (state === 'hidden') locks.forEach((lock) => lock.release());
      document.dispatchEvent(new Event('visibilitychange'));
    }
    Object.assign(window, { seen, setVisibility });
  });

  return {
    seen: () => page.evaluate(() => window.seen),
    hide: () => page.evaluate(() => window.setVisibility('hidden')),
    show: () => page.evaluate(() => window.setVisibility('visible')),
  };
}
