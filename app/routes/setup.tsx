export { SetupScreen as default } from '@/app/features/setup/SetupScreen';
