import {observer} from 'mobx-react-lite';
import type {PropsWithChildren, ReactElement} from 'react';

import {LocalizationProvider} from '../i18n/LocalizationProvider';
import {MapPlatformContext} from '../ui/map/mapPlatform';
import {TouchLockContext} from '../ui/touchLock';
import type {Services} from './createServices';
import {ServicesContext} from './servicesContext';

/** Every context that screens and the design system read from the services. */
export const AppProviders = observer(function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactElement {
  return (
    <ServicesContext value={services}>
      <LocalizationProvider localization={services.localization}>
        <MapPlatformContext value={services.platform}>
          <TouchLockContext value={services.touchLock.isLocked}>{children}</TouchLockContext>
        </MapPlatformContext>
      </LocalizationProvider>
    </ServicesContext>
  );
});
