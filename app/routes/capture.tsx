export { CaptureScreen as default } from '@/app/features/capture/CaptureScreen';
