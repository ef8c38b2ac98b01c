import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { lifecycle } from '../lifecycle/lifecycle';
import { keepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
let locks;
let listeners;

beforeEach(() => {
  locks = new Set();
  listeners = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    await Promise.resolve();
    locks.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => locks.delete(tag));
  jest.spyOn(lifecycle, 'subscribe').mockImplementation((listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
});

async function returnToApp() {
  listeners.forEach((listener) => listener(true));
  await settle();
}

it('keeps the screen on until the last hold ends', async () => {
  const releaseFirst = keepAwake.hold();
  const releaseSecond = keepAwake.hold();
  releaseFirst();
  await settle();
  expect(locks.size).toBe(1);

  releaseSecond();
  await returnToApp();
  expect(locks.size).toBe(0);
});

it('takes a lost lock again on returning to the app', async () => {
  keepAwake.hold();
  await settle();
  locks.clear();

  await returnToApp();
  expect(locks.size).toBe(1);
});

it('tries again after a refusal', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('low battery'));
  keepAwake.hold();
  await settle();
  expect(locks.size).toBe(0);

  await returnToApp();
  expect(locks.size).toBe(1);
});
