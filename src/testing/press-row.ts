import { act, screen } from '@testing-library/react-native';
import { idle } from './render-app';

/**
 * A list takes no touches until its rows are measured, which never happens here. So a row is
 * activated as a keyboard or a screen reader would do it.
 */
export async function pressRow(testID: string) {
  await act(async () => screen.getByTestId(testID).props.onClick({ nativeEvent: {} }));
  await idle();
}
