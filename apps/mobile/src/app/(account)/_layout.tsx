export { AccountLayout as default } from '@/features/navigation/AccountLayout';

// A link straight to a detail screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
