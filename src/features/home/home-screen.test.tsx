import { screen } from '@testing-library/react-native';
import { fakeDevice } from '@/testing/fake-device';
import { openTestServices, playMatch } from '@/testing/play';
import { renderApp } from '@/testing/render-app';

test('shows the last five matches, newest first', async () => {
  const phone = fakeDevice();
  const services = await openTestServices(phone);
  for (const oppName of 'ABCDEF') await playMatch(services, { oppName: `Rival ${oppName}` });

  await renderApp('/', fakeDevice(phone));

  const rows = screen.getAllByTestId('match-row');
  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveTextContent(/Rival F/);
  expect(rows[4]).toHaveTextContent(/Rival B/);
});
