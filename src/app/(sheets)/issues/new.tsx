export { NewIssueScreen as default } from '@/screens/issues/issue-screen';
