import { hasErrorCode } from '@saturday-five/shared';
import type { ReactNode } from 'react';

import { describeError } from '@/data/error-messages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  /** A further action, below Retry. */
  children?: ReactNode;
}

export function ErrorState({ title, error, onRetry, children }: ErrorStateProps) {
  return (
    <EmptyState
      icon={hasErrorCode(error, 'network') ? 'offline' : 'warning'}
      tone="warning"
      title={title}
      message={describeError(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
