export { PlaceDetailsScreen as default } from '@/features/place-details/place-details-screen';
