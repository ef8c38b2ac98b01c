export const en = {
  sendFile: {
    title: 'Export',
    share: 'Share',
    shareHint: 'Send it to another device, a cloud drive or an app.',
    folder: 'Save to a folder',
    folderHint: 'The app checks that all of it was written.',
    saved: 'The file is saved.',
    cancelled: 'No folder was chosen, so nothing was exported.',
    failed: 'The export failed. Check that the device has free space, and try again.',
  },
};

export const de: typeof en = {
  sendFile: {
    title: 'Exportieren',
    share: 'Teilen',
    shareHint: 'An ein anderes Gerät, in die Cloud oder an eine App senden.',
    folder: 'In einem Ordner speichern',
    folderHint: 'Die App prüft, ob alles geschrieben wurde.',
    saved: 'Die Datei ist gespeichert.',
    cancelled: 'Du hast keinen Ordner gewählt, also wurde nichts exportiert.',
    failed: 'Der Export ist fehlgeschlagen. Prüf, ob Platz frei ist, und versuch es noch mal.',
  },
};
