export { MatchScreen as default } from '@/screens/competition/match-screen';
