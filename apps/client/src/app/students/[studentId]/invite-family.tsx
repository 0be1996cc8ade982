export { InviteFamilyScreen as default } from '@/features/team/family/InviteFamilyScreen';
