export { RestoreScreen as default } from '@/app/features/restore/RestoreScreen';
