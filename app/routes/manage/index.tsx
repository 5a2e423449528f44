export { ManageScreen as default } from '@/app/features/manage/ManageScreen';
