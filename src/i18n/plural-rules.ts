// Hermes has no Intl.PluralRules, which i18next needs to choose between "1 match" and "2 matches".
import 'intl-pluralrules';
