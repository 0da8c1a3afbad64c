export { VideosScreen as default } from '@/screens/videos/videos-screen';
