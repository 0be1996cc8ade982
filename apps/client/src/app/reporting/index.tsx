export { ReportingSettingsScreen as default } from '@/features/reporting-settings/ReportingSettingsScreen';
