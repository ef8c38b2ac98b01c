import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeDevice } from '@/testing/fake-device';
import { idle, renderApp } from '@/testing/render-app';

test('a newer database gets a screen that says so', async () => {
  const phone = fakeDevice();
  phone.sqlite.raw.exec('PRAGMA user_version = 99');
  await renderApp('/', phone);
  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

test('a database that cannot be opened can be tried again', async () => {
  const phone = fakeDevice();
  phone.sqlite.failWhen = () => true;
  await renderApp('/', phone);
  expect(screen.getByTestId('storage-closed')).toHaveTextContent(/Nothing was deleted/);

  phone.sqlite.failWhen = null;
  await fireEvent.press(screen.getByText('Try again'));
  await idle();
  expect(screen.getByTestId('new-match')).toBeOnTheScreen();
});

test('a database in use elsewhere opens once it is free', async () => {
  const phone = fakeDevice();
  let free;
  phone.storage.open = (onBusy) => {
    onBusy();
    return new Promise((resolve) => (free = () => resolve(phone.sqlite)));
  };
  await renderApp('/', phone);
  expect(screen.getByTestId('storage-busy')).toBeOnTheScreen();

  await act(async () => free());
  await idle();
  expect(screen.getByTestId('new-match')).toBeOnTheScreen();
});
