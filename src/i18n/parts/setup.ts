export const en = {
  setup: {
    step: 'Step {{step}} of {{of}}',
    suitedFormats: 'For this hero',
    otherFormats: 'Other formats',
    lifeAsked: 'You set the life',
    lifeOf: { me: 'My starting life', opp: 'Opponent’s starting life' },
    lifeMissing: '{{hero}} has no life total for {{format}}.',
    change: 'Change: {{pick}}',
    versus: 'vs',
    round: 'Round',
    start: 'Start',
    inProgress:
      'Resume this match, or discard it to start a new one. Discarding deletes its games and life log.',
  },
  guideSheet: {
    title: 'Guide',
    anyone: 'vs anyone',
    firstMatch: 'No matches yet',
    lastNote: 'Last note · {{date}}',
    none: 'You have no guide for this matchup yet.',
    edit: 'Edit guide {{matchup}}',
    backToGame: 'Back to the game',
  },
  guides: {
    write: 'Write a guide',
  },
};

export const de: typeof en = {
  setup: {
    step: 'Schritt {{step}} von {{of}}',
    suitedFormats: 'Für diesen Helden',
    otherFormats: 'Weitere Formate',
    lifeAsked: 'Du legst das Leben fest',
    lifeOf: { me: 'Mein Startleben', opp: 'Startleben des Gegners' },
    lifeMissing: '{{hero}} hat keinen Lebenswert für {{format}}.',
    change: 'Ändern: {{pick}}',
    versus: 'vs',
    round: 'Runde',
    start: 'Starten',
    inProgress:
      'Setz dieses Match fort oder verwirf es, um ein neues zu starten. Verwerfen löscht seine Spiele und das Lebensprotokoll.',
  },
  guideSheet: {
    title: 'Guide',
    anyone: 'gegen alle',
    firstMatch: 'Noch kein Match',
    lastNote: 'Letzte Notiz · {{date}}',
    none: 'Für dieses Matchup hast du noch keinen Guide.',
    edit: 'Guide {{matchup}} bearbeiten',
    backToGame: 'Zurück zum Spiel',
  },
  guides: {
    write: 'Guide schreiben',
  },
};
