export { PlacesInViewScreen as default } from '@/features/places-in-view/places-in-view-screen';
