import type { Control } from 'react-hook-form';
import type { MatchEntry } from '@/domain/finished-match';
import type { MatchDraft } from '@/domain/match-form';

export type MatchControl = Control<MatchDraft, unknown, MatchEntry>;
