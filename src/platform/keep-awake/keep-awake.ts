import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { lifecycle } from '../lifecycle/lifecycle';
import type { KeepAwake } from './contract';

let holdsTaken = 0;

export const keepAwake: KeepAwake = {
  hold() {
    holdsTaken += 1;
    const tag = `table-${holdsTaken}`;

    // Calls run in order, or a release could overtake a lock that is still being granted.
    // Low battery can refuse the lock; the screen then dims as usual and play goes on.
    let calls = Promise.resolve();
    const enqueue = (call: (tag: string) => Promise<void>): void => {
      calls = calls.then(() => call(tag)).catch(() => {});
    };

    enqueue(activateKeepAwakeAsync);
    // A browser drops the lock whenever the page is hidden, so each return takes it afresh.
    const unsubscribe = lifecycle.subscribe((active) => {
      enqueue(deactivateKeepAwake);
      if (active) enqueue(activateKeepAwakeAsync);
    });

    return () => {
      unsubscribe();
      enqueue(deactivateKeepAwake);
    };
  },
};
