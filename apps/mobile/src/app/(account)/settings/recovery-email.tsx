export { RecoveryEmailScreen as default } from '@/features/account/RecoveryEmailScreen';
