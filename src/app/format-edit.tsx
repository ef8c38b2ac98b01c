export { FormatEditScreen as default } from '@/features/settings/format-edit-screen';
