export { GuideScreen as default } from '@/app/features/guide/GuideScreen';
