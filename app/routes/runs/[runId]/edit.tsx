export { EditRunScreen as default } from '@/app/features/runs/EditRunScreen';
