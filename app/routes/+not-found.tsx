export { NotFoundScreen as default } from '@/app/features/shell/NotFoundScreen';
