import { lightColors } from '@/theme';

// react-native-web ignores a Switch's thumbColor while it is on, and paints the thumb teal.
const style = document.createElement('style');
style.textContent = `div:has(+ input[role='switch']) { background-color: ${lightColors.onHero} !important; }`;
document.head.append(style);
