export { MainLayout as default } from '@/features/navigation/main-layout';
