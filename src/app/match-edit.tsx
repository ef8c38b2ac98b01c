export { MatchEditScreen as default } from '@/features/history/match-edit-screen';
