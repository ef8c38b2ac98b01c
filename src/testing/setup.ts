import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

// Hermes lacks these, so code that needs them must fail here as well.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete globalThis.crypto;
