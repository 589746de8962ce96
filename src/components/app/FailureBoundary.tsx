import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { FailureNotice } from './FailureNotice';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureNotice cause="unknown" onRetry={() => resetErrorBoundary()} />;
}

/** Replaces a render error with a screen from which the runner can start over. */
export function FailureBoundary({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary FallbackComponent={RenderFailure} onReset={() => queryClient.clear()}>
      {children}
    </ErrorBoundary>
  );
}
