export { AddMatchScreen as default } from '@/screens/competition/match-form';
