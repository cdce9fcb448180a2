import {observer} from 'mobx-react-lite';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';

import type {Localization} from './Localization';
import {FormattersContext} from './useFormatters';

export const LocalizationProvider = observer(function LocalizationProvider({
  localization,
  children,
}: PropsWithChildren<{localization: Localization}>): ReactElement {
  return (
    <I18nextProvider i18n={localization.i18n}>
      <FormattersContext value={localization.formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
});
