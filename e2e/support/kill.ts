import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { test as base } from './test';

export interface Phone {
  /** Starts the browser on the same profile as before, at Home. */
  launch(prepare?: (page: Page) => Promise<unknown>): Promise<Page>;
  /** Ends every process of the browser with SIGKILL: nothing gets to save or clean up. */
  kill(): Promise<void>;
}

async function processIds(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo.filter(({ type }) => type === 'browser').map(({ id }) => id);
}

/** A test with a browser of its own, which keeps its data on disk and can be killed. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ site }, provide, { project }) => {
    const { launchOptions, viewport, hasTouch, isMobile, locale, timezoneId } = project.use;
    const device = { viewport, hasTouch, isMobile, locale, timezoneId };
    const profile = mkdtempSync(join(tmpdir(), 'life-counter-'));
    let running: { context: BrowserContext; ids: number[] } | null = null;

    async function kill() {
      if (!running) return;
      const { context, ids } = running;
      running = null;
      const closed = new Promise((resolve) => context.once('close', resolve));
      // Playwright starts the browser as the leader of a process group.
      for (const id of ids) process.kill(-id, 'SIGKILL');
      await closed;
    }

    async function launch(prepare?: (page: Page) => Promise<unknown>) {
      const options = {
        ...launchOptions,
        ...device,
        baseURL: site,
        serviceWorkers: 'block' as const,
      };
      const context = await chromium.launchPersistentContext(profile, options);
      running = { context, ids: await processIds(context) };
      const page = context.pages()[0]!;
      await prepare?.(page);
      await page.goto('/');
      return page;
    }

    await provide({ launch, kill });
    await kill();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  },
});
