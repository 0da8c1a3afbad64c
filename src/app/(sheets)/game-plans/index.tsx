export { GamePlansScreen as default } from '@/screens/game-plans/game-plans-screen';
