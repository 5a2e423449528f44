export { TabsLayout as default } from '@/app/features/shell/TabsLayout';
