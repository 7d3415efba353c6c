export { FilterSheet as default } from '@/features/settings/filter-sheet';
