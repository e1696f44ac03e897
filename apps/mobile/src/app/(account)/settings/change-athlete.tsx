export { ChangeAthleteScreen as default } from '@/features/settings/ChangeAthleteScreen';
