export { ReviewQueueScreen as default } from '@/app/features/review/ReviewQueueScreen';
