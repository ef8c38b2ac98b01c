import { clock } from './clock';

it('runs a task once when its time is up, unless it was cancelled', () => {
  jest.useFakeTimers({ now: 5000 });
  const ranAt = [];
  clock.after(1000, () => ranAt.push(clock.now()));
  const cancel = clock.after(2000, () => ranAt.push(clock.now()));

  cancel();
  jest.advanceTimersByTime(3000);
  expect(ranAt).toEqual([6000]);
});
