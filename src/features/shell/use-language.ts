import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { chooseLanguage, i18n } from '@/i18n/i18n';

/** Follows the setting and the device's languages, without a restart. */
export function useLanguage(setting: string): void {
  const preferred = useLocales().map((locale) => locale.languageCode);
  const language = chooseLanguage(setting, preferred);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
