export { CountriesScreen as default } from '@/features/downloads/countries-screen';
