export { RegionScreen as default } from '@/features/downloads/region-screen';
