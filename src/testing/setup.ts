import * as fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

fc.configureGlobal({ seed: 20270106 });

// Hermes lacks these, so code that needs them must fail here as well.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete globalThis.crypto;
