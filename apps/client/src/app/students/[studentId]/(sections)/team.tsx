export { TeamSection as default } from '@/features/team/TeamSection';
