export { OrganizationScreen as default } from '@/app/features/manage/OrganizationScreen';
