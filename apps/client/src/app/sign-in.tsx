export { ProviderReturn as default } from '@/features/sign-in/ProviderReturn';
