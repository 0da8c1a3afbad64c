export { EditMatchScreen as default } from '@/screens/competition/match-form';
