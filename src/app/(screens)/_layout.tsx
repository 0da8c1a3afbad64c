export { FullScreenNavigator as default } from '@/components/full-screen-navigator';
