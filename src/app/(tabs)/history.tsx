export { MissingScreen as default } from '@/components/missing-screen';
