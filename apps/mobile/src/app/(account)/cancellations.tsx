export { CancellationsScreen as default } from '@/features/cancellations/CancellationsScreen';
