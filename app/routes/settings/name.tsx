export { DisplayNameScreen as default } from '@/app/features/settings/DisplayNameScreen';
