export { ManualTimingScreen as default } from '@/app/features/runs/manualTiming/ManualTimingScreen';
