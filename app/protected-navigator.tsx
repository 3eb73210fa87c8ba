import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppLockGate } from '@/components/app-lock/app-lock-gate';
import { ErrorBoundary } from '@/components/privacy/error-boundary';
import { ToastHost } from '@/components/ui/toast-host';
import { AppNavigator } from '@/navigation/app-navigator';

import { CrashScreen } from './privacy/crash.screen';

const SOS_STATE = { routes: [{ name: 'Sos' }] };

/** The navigator, with its sheets and toasts, behind the app lock and an error boundary. */
export function ProtectedNavigator(): ReactElement {
  const [attempt, setAttempt] = useState<{ index: number; initialState?: InitialState }>({ index: 0 });
  const restartNavigator = (initialState?: InitialState): void =>
    setAttempt({ index: attempt.index + 1, initialState });

  return (
    <ErrorBoundary
      key={attempt.index}
      renderFallback={(error) => (
        <CrashScreen
          error={error}
          onRetry={() => restartNavigator()}
          onOpenSos={() => restartNavigator(SOS_STATE)}
        />
      )}
    >
      <AppLockGate>
        <ToastHost>
          <AppNavigator initialState={attempt.initialState} />
        </ToastHost>
      </AppLockGate>
    </ErrorBoundary>
  );
}
