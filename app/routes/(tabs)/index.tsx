export { HomeScreen as default } from '@/app/features/home/HomeScreen';
