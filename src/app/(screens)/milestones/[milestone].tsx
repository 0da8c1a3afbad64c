export { MilestoneScreen as default } from '@/screens/sharing/milestone-screen';
