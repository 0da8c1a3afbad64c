export { AddTournamentScreen as default } from '@/screens/competition/tournament-form';
