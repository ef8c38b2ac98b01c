import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, on screen is %s', (state, onScreen) => {
  const remove = jest.fn();
  const subscribe = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribe(listener);

  AppState.currentState = state;
  const [, notify] = subscribe.mock.lastCall;
  notify(state);
  expect(listener).toHaveBeenCalledWith(onScreen);
  expect(lifecycle.isActive()).toBe(onScreen);

  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
