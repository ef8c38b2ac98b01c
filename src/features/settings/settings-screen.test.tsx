import { act, screen } from '@testing-library/react-native';
import { fakeDevice } from '@/testing/fake-device';
import { idle, press, renderApp } from '@/testing/render-app';

test('the language changes at once, and goes back to that of the device', async () => {
  await renderApp('/settings');
  expect(screen.getByTestId('language-system')).toBeChecked();

  await press('language-de');
  expect(screen.getByText('Rundenalarm')).toBeOnTheScreen();

  await press('language-system');
  expect(screen.getByText('Round alarm')).toBeOnTheScreen();
});

test('Test alarm rings as the switches say, for three seconds', async () => {
  const { alarm, clock } = await renderApp('/settings');
  await press('sound');
  expect(screen.getByTestId('sound')).not.toBeChecked();

  await press('test-alarm');
  await press('test-alarm');
  expect(alarm.start.mock.calls).toEqual([[{ sound: false, vibrate: true }]]);

  await act(() => clock.advance(2999));
  expect(alarm.stop).not.toHaveBeenCalled();
  await act(() => clock.advance(1));
  expect(alarm.stop).toHaveBeenCalledTimes(1);

  await press('vibration');
  expect(screen.getByTestId('test-alarm')).toHaveTextContent(/only flashes/);
});

test('Test alarm says when the sound fails, and still ends the vibration', async () => {
  const { alarm, clock } = await renderApp('/settings');
  alarm.start.mockRejectedValueOnce(new Error('no speaker'));

  await press('test-alarm');
  await act(() => clock.advance(3000));

  expect(screen.getByTestId('test-alarm')).toHaveTextContent(/could not be played/);
  expect(alarm.stop).toHaveBeenCalledTimes(1);
});

async function renderWithAccess(access) {
  const phone = fakeDevice();
  phone.alerts.state = access;
  return renderApp('/settings', phone);
}

test('notifications that were never asked for are asked for', async () => {
  await renderWithAccess('unasked');
  await press('fix-notifications');
  expect(screen.getByTestId('notifications')).toHaveTextContent(/A notification rings/);
});

test.each(['refused', 'inexact'])('%s notifications lead to the system’s page', async (access) => {
  const { alerts, lifecycle } = await renderWithAccess(access);
  await press('fix-notifications');
  expect(alerts.opened).toEqual([access]);

  alerts.state = 'granted';
  await act(() => lifecycle.set(true));
  await idle();
  expect(screen.queryByTestId('fix-notifications')).toBeNull();
});

test('About says that the app is unofficial', async () => {
  await renderApp('/settings');
  await press('open-about');
  expect(screen.getByText(/unofficial.*belong to Legend Story Studios/)).toBeOnTheScreen();
});
