export { TournamentScreen as default } from '@/screens/competition/tournament-screen';
