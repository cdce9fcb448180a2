import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../ui/Screen';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  return <Screen isTab title={t('home.tab')} />;
}
