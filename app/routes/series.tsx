export { SeriesScreen as default } from '@/app/features/report/SeriesScreen';
