import {useQueryClient} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {useServices} from '@/hooks/useServices';

import {CrashFallback} from './CrashFallback';

export function AppErrorBoundary({children}: PropsWithChildren) {
  const {crashReporter} = useServices();
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.recordError(error)}
      // A cached response may have caused the error.
      onReset={() => queryClient.clear()}>
      {children}
    </ErrorBoundary>
  );
}
