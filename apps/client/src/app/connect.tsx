export { ConnectPhoneScreen as default } from '@/features/settings/ConnectPhoneScreen';
