export { LiveViewScreen as default } from '@/features/live-view/live-view-screen';
