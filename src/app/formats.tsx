export { FormatsScreen as default } from '@/features/settings/formats-screen';
