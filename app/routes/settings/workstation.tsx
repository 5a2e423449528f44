export { WorkstationScreen as default } from '@/app/features/streaming/WorkstationScreen';
