import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {formatPeakG} from '../formatPeakG';

/** Appears on the Dashboard with an event and leaves by itself after the post-roll. */
export const EventNotice = observer(function EventNotice(): ReactElement | null {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {notice} = useServices().eventRecorder;
  if (!notice) {
    return null;
  }
  if (!notice.isSaved) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="alert"
        title={t('events.notice.notSaved')}
        message={t('events.notice.notSavedMessage')}
      />
    );
  }
  const {kind, peakG} = notice;
  const kindName = t(`events.kinds.${kind}`);
  const hasPeak = peakG !== null && kind !== 'manual';
  return (
    <Banner
      icon={Zap}
      tone="alert"
      title={t('events.notice.saved')}
      message={hasPeak ? `${kindName} · ${formatPeakG(formatters, peakG).text}` : kindName}
    />
  );
});
