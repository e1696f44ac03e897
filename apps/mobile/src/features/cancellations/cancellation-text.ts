import type { Cancellation } from '@saturday-five/shared';

export function describeReason({ reason }: Cancellation): string {
  return reason || 'No reason given';
}
