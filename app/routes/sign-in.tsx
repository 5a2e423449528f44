export { SignInScreen as default } from '@/app/features/account/SignInScreen';
