export { HeroEditScreen as default } from '@/features/heroes/hero-edit-screen';
