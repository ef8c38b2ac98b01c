export const en = {
  settings: { language: 'Language', systemLanguage: 'System' },
};

export const de: typeof en = {
  settings: { language: 'Sprache', systemLanguage: 'System' },
};
