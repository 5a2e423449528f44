export { SettingsScreen as default } from '@/app/features/settings/SettingsScreen';
