export { NewMatchScreen as default } from '@/features/setup/new-match-screen';
