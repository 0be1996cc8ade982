export { NextIepScreen as default } from '@/features/next-iep/NextIepScreen';
