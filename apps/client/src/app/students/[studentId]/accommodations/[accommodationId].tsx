export { EditAccommodationScreen as default } from '@/features/minutes/accommodations/EditAccommodationScreen';
