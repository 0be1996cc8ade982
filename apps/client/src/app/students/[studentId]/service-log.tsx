export { ServiceLogScreen as default } from '@/features/minutes/service-log/ServiceLogScreen';
