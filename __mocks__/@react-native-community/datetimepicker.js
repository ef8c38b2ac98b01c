// On Android the library looks its native module up on import, and Jest has none.
module.exports = { __esModule: true, default: () => null, DateTimePickerAndroid: { open() {} } };
