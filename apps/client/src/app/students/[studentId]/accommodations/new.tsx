export { NewAccommodationsScreen as default } from '@/features/minutes/accommodations/NewAccommodationsScreen';
