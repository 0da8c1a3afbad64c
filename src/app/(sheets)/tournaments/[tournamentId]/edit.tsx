export { EditTournamentScreen as default } from '@/screens/competition/tournament-form';
