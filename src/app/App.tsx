import {selectLanguage} from '@dashcam/core/language';
import {type ReactElement, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {createI18n} from '../i18n/createI18n';
import type {Platform} from '../platform/platform';
import {NoticeHost} from '../ui/notices/NoticeHost';
import {SystemTheme} from '../ui/theme/SystemTheme';
import {AppProviders} from './AppProviders';
import type {Services} from './createServices';
import {ErrorBoundary} from './ErrorBoundary';
import {FailureScreen} from './FailureScreen';
import {LaunchScreen} from './LaunchScreen';
import {AppNavigation} from './navigation/AppNavigation';

interface AppProps {
  platform: Platform;
  /** The entry point creates the services, so that they outlive the Android activity. */
  services: Promise<Services>;
}

export function App(props: AppProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SystemTheme>
        <AppContent {...props} />
      </SystemTheme>
    </SafeAreaProvider>
  );
}

function AppContent({platform, services}: AppProps): ReactElement {
  const [launchResult, setLaunchResult] = useState<PromiseSettledResult<Services> | null>(null);
  useEffect(() => {
    void Promise.allSettled([services]).then(([result]) => setLaunchResult(result));
  }, [services]);

  if (!launchResult) {
    return <LaunchScreen />;
  }
  if (launchResult.status === 'rejected') {
    // Only a new process can retry: the services built before the failure keep their listeners.
    return (
      <I18nextProvider i18n={createI18n(selectLanguage(platform.device.getLocales()))}>
        <FailureScreen
          cause="launchFailure"
          error={launchResult.reason as unknown}
          onRetry={() => void platform.appLifecycle.restartApp()}
        />
      </I18nextProvider>
    );
  }
  return (
    <AppProviders services={launchResult.value}>
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
      <NoticeHost notices={launchResult.value.notices} />
    </AppProviders>
  );
}
