export { OpponentEditScreen as default } from '@/features/settings/opponent-edit-screen';
