export { QuickScreen as default } from '@/features/match/quick/quick-screen';
