export { IssuedReportScreen as default } from '@/features/issued/IssuedReportScreen';
