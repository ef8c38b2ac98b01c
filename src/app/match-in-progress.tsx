export { MatchInProgressScreen as default } from '@/features/setup/match-in-progress-screen';
