export { AnotherPhoneScreen as default } from '@/features/account/AnotherPhoneScreen';
