export { IssuesScreen as default } from '@/screens/issues/issues-screen';
