/** Renaming the file would leave every player's matches behind in the old one. */
export const DATABASE_NAME = 'life-counter.db';
