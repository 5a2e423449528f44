export { CalibrationScreen as default } from '@/app/features/calibration/CalibrationScreen';
