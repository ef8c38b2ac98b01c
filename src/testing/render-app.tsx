import { act, fireEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { device } from '@/platform/device';
import { fakeDevice, settle } from './fake-device';

jest.mock('@/platform/device', () => ({ device: {} }));

/** Lets writes, reads and navigation finish, and gives lists the size that they wait for. */
export async function idle() {
  for (let round = 0; round < 4; round++) {
    await act(async () => {
      await settle();
      jest.advanceTimersByTime(20);
    });
    for (const list of screen.container.queryAll((node) => node.type === 'RCTScrollView')) {
      const layout = { x: 0, y: 0, width: 390, height: 700 };
      await act(async () => list.props.onLayout?.({ nativeEvent: { layout } }));
    }
  }
}

/**
 * The whole app on a fake phone. To start with data, fill it through `openTestServices(phone)`
 * and pass `fakeDevice(phone)`.
 */
export async function renderApp(url = '/', phone = fakeDevice()) {
  Object.assign(device, phone);
  await renderRouter('src/app', { initialUrl: url });
  await idle();
  return phone;
}

export async function press(testID: string) {
  await fireEvent.press(screen.getByTestId(testID));
  await idle();
}

export async function type(testID: string, text: string) {
  await fireEvent.changeText(screen.getByTestId(testID), text);
  await idle();
}
