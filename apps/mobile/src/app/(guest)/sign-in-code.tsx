export { SignInCodeScreen as default } from '@/features/account/SignInCodeScreen';
