export { HeroesScreen as default } from '@/features/heroes/heroes-screen';
