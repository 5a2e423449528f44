export { ReferenceScreen as default } from '@/app/features/report/ReferenceScreen';
