import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { RuntimeProvider } from './components/RuntimeProvider';
import { Navigation } from './navigation/Navigation';
import type { Services } from './services/services';
import { startBackgroundTasks } from './store/background-tasks';
import { loadRuntime, type Runtime } from './store/runtime';

export function LoadedApp({ runtime }: { runtime: Runtime }) {
  const { device } = runtime.services;
  useEffect(() => startBackgroundTasks(runtime), [runtime]);
  return (
    <ErrorBoundary renderFallback={(reset) => <FailureScreen device={device} onRetry={reset} />}>
      <RuntimeProvider runtime={runtime}>
        <Navigation />
      </RuntimeProvider>
    </ErrorBoundary>
  );
}

/** Renders nothing, behind the splash screen, until the stored data is loaded. */
function AppLoader({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (runtime === 'loading') loadRuntime(services).then(setRuntime, () => setRuntime('failed'));
  }, [runtime, services]);

  if (runtime === 'loading') return null;
  if (runtime === 'failed') {
    return <FailureScreen device={services.device} onRetry={() => setRuntime('loading')} />;
  }
  return <LoadedApp runtime={runtime} />;
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppLoader services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
