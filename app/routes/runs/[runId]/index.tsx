export { RunDetailScreen as default } from '@/app/features/runs/RunDetailScreen';
