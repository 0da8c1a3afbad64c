export { IssueScreen as default } from '@/screens/issues/issue-screen';
