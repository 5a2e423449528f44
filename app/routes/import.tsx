export { ImportScreen as default } from '@/app/features/report/import/ImportScreen';
