export { WorkingScreen as default } from '@/app/features/report/working/WorkingScreen';
