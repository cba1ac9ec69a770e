import { lazy, type ReactElement, Suspense } from 'react';

import { ErrorBoundary } from '@app/components/ErrorBoundary';
import { LaunchScreen } from '@app/components/Mark';
import { UiProvider } from '@app/components/UiProvider';
import { type CreateBackend, SyncManager, useIsShared } from '@app/data';
import { type Device, DeviceContext } from '@app/device';
import { RecognitionDownloader } from '@app/features/reading/RecognitionDownloader';
import { PowerManager } from '@app/features/uploads/PowerManager';
import { useLanguage } from '@app/language';
import { Navigation } from '@app/navigation/Navigation';
import { StoreProvider } from '@app/redux/StoreProvider';

interface AppProps {
  device: Device;
  createBackend: CreateBackend;
}

const CrewManager = lazy(async () => ({
  default: (await import('@app/features/whoIsWorking/CrewManager')).CrewManager,
}));

function CrewManagerIfShared(): ReactElement {
  return <Suspense>{useIsShared() && <CrewManager />}</Suspense>;
}

export function App({ device, createBackend }: AppProps): ReactElement {
  useLanguage();
  return (
    <DeviceContext value={device}>
      <UiProvider>
        <device.NoticeHost>
          <ErrorBoundary>
            <StoreProvider
              createBackend={createBackend}
              loading={<LaunchScreen />}
            >
              <SyncManager />
              <PowerManager />
              <RecognitionDownloader />
              <CrewManagerIfShared />
              <Navigation />
            </StoreProvider>
          </ErrorBoundary>
        </device.NoticeHost>
      </UiProvider>
    </DeviceContext>
  );
}
