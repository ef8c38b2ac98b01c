/* global jest */
// On Android the library throws at import without its native module, so every test gets this one.
import { View } from 'react-native';

export default View;

export const DateTimePickerAndroid = { open: jest.fn() };
