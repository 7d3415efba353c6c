export { ViewpointScreen as default } from '@/features/viewpoint/viewpoint-screen';
