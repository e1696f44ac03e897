import { router } from 'expo-router';

export function openEvent(eventId: string): void {
  router.push({ pathname: '/events/[id]', params: { id: eventId } });
}

export function openCancellations(): void {
  router.push('/cancellations');
}
