import type {StaticScreenProps} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../../app/servicesContext';
import {ErrorState, Explainer} from '../../../../ui/Explainer';
import {Screen} from '../../../../ui/Screen';
import {Skeleton} from '../../../../ui/Skeleton';
import {ForcedDarkTheme} from '../../../../ui/theme/ForcedDarkTheme';
import {RADII} from '../../../../ui/theme/tokens';
import {listSlides} from '../../dayPlay/slides';
import {useHistoryQuery} from '../useHistoryQuery';
import {SlideshowView} from './SlideshowView';

export function DayPlayScreen({route}: StaticScreenProps<{date: string}>): ReactElement {
  const {date} = route.params;
  const {t} = useTranslation();
  const {history} = useServices();
  const query = useHistoryQuery(useCallback(() => history.loadDay(date), [history, date]));
  const day = query.value;
  const slides = day ? listSlides(day) : [];

  return (
    <ForcedDarkTheme>
      {day && slides.length > 0 ? (
        <SlideshowView day={day} slides={slides} />
      ) : (
        <Screen title={t('history.dayPlay.title')}>
          {query.hasFailed && <ErrorState onRetry={query.retry} />}
          {!query.hasFailed && !day && <Skeleton height={320} borderRadius={RADII.card} />}
          {day && (
            <Explainer
              icon={Images}
              tone="neutral"
              title={t('history.dayPlay.emptyTitle')}
              message={t('history.dayPlay.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </ForcedDarkTheme>
  );
}
