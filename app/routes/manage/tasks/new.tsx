export { NewTaskScreen as default } from '@/app/features/manage/NewTaskScreen';
