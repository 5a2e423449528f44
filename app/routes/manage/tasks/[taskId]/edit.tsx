export { EditTaskScreen as default } from '@/app/features/manage/EditTaskScreen';
