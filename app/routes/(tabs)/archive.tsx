export { ArchiveScreen as default } from '@/app/features/archive/ArchiveScreen';
