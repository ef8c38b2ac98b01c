import type { Page } from '@playwright/test';
import { locate, type Target } from './test';

/** Real touches, any number at once, sent through the browser's input pipeline. */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map<number, { id: number; x: number; y: number }>();
  let nextId = 0;
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints = [...down.values()]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function centreOf(target: Target) {
    const box = (await locate(page, target).boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async function press(at: { x: number; y: number }) {
    const point = { id: nextId++ % 16, ...at };
    down.set(point.id, point);
    await send('touchStart');
    return {
      async slide(dx: number, dy: number) {
        point.x += dx;
        point.y += dy;
        await send('touchMove');
      },
      async lift() {
        down.delete(point.id);
        await send('touchEnd', [point]);
      },
    };
  }

  /** Keeps a finger down until `until` has resolved. */
  async function hold(testID: string, until: () => Promise<unknown>) {
    const finger = await press(await centreOf(testID));
    await until();
    await finger.lift();
  }

  return { centreOf, press, hold };
}
