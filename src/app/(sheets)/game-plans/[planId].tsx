export { GamePlanScreen as default } from '@/screens/game-plans/game-plan-screen';
