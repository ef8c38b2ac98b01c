import { listDrafts, readDraft, removeDraft, storeDraft } from '@/db/guide-drafts';
import {
  addGuide,
  listGuides,
  readGuide,
  removeGuide,
  rewriteGuide,
  type Added,
} from '@/db/guides';
import {
  type Guide,
  type GuideAddress,
  type GuideDraft,
  type Matchup,
  type StoredGuide,
} from '@/domain/guide';
import { useRead } from './read';
import type { Services } from './services';
import { write } from './write';

export function useAllGuides(): { guides: Guide[]; drafts: GuideDraft[] } | undefined {
  return useRead(['allGuides'], async (db) => ({
    guides: await listGuides(db),
    drafts: await listDrafts(db),
  }));
}

export function useStoredGuide(address: GuideAddress): StoredGuide | undefined {
  return useRead(['storedGuide', address], async (db) => ({
    address,
    guide: await readGuide(db, address),
    draft: await readDraft(db, address),
  }));
}

/**
 * For each keystroke, so that a kill loses nothing. It refreshes no screen, which keeps typing
 * quick; so the editor must end with one of the commands below.
 */
export function noteDraft({ db }: Services, draft: GuideDraft): Promise<void> {
  return storeDraft(db, draft);
}

export function keepDraft(services: Services, draft: GuideDraft): Promise<void> {
  return write(services, (db) => storeDraft(db, draft));
}

export function discardDraft(services: Services, address: GuideAddress): Promise<void> {
  return write(services, (db) => removeDraft(db, address));
}

/** The editor that a text comes from. */
type Origin = Pick<GuideDraft, 'address' | 'guideId'>;

function newGuide({ device }: Services, matchup: Matchup, text: string): Guide {
  const { myHeroId, oppHeroId, oppClass } = matchup;
  return {
    myHeroId,
    oppHeroId,
    oppClass,
    id: device.newId(),
    text,
    updatedAt: device.clock.now(),
  };
}

/** Replaces the text of the guide that was opened; a new text never replaces anything. */
export function saveGuide(
  services: Services,
  { address, guideId }: Origin,
  matchup: Matchup,
  text: string,
): Promise<Added> {
  return write(services, async (db) => {
    const guide = newGuide(services, matchup, text);
    await removeDraft(db, address);
    const changes = { text, updatedAt: guide.updatedAt };
    const rewritten = guideId !== null && (await rewriteGuide(db, guideId, changes));
    return rewritten ? 'saved' : addGuide(db, guide);
  });
}

export function copyGuide(services: Services, to: Matchup, text: string): Promise<Added> {
  return write(services, (db) => addGuide(db, newGuide(services, to, text)));
}

export function deleteGuide(services: Services, guide: Guide): Promise<void> {
  return write(services, async (db) => {
    await removeGuide(db, guide.id);
    await removeDraft(db, guide);
  });
}
