export { AskScreen as default } from '@/app/features/ask/AskScreen';
