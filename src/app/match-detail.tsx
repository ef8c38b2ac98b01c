export { MatchDetailScreen as default } from '@/features/history/match-detail-screen';
