export { TaskScreen as default } from '@/app/features/manage/TaskScreen';
