export { GuideEditScreen as default } from '@/features/guides/guide-edit-screen';
