export { CompetitionScreen as default } from '@/screens/competition/competition-screen';
