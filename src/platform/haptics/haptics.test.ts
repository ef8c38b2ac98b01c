import { impactAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

it('gives a light and a heavy impact', () => {
  haptics.light();
  haptics.heavy();
  expect(impactAsync.mock.calls).toEqual([['light'], ['heavy']]);
});
