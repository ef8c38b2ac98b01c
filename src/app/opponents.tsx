export { OpponentsScreen as default } from '@/features/settings/opponents-screen';
