import {useNavigation} from '@react-navigation/native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Sheet} from '../../../ui/Sheet';
import {Stat, StatRow} from '../../../ui/Stat';
import {getTripDurationS, type TripProblemReport} from '../TripReportStore';

const FREE_SPACE = {labelKey: 'storage.open', screenName: 'Storage'} as const;
const PREVENT_GAPS = {
  labelKey: 'recording.report.preventGaps',
  screenName: 'BackgroundLogging',
} as const;

/** Says what was kept of a trip that was interrupted, has a gap or is not saved yet. */
export const TripReportSheet = observer(function TripReportSheet(): ReactElement | null {
  const {t} = useTranslation();
  const {tripReports} = useServices();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const {report} = tripReports;
  if (!report) {
    return null;
  }
  const {endedAt, startedAt} = report.trip;
  const message = t(`recording.report.${report.type}.message`, {
    time: formatters.formatTimestamp(endedAt ?? startedAt, 'dateTime'),
    duration: formatters.formatDuration(report.type === 'background_gap' ? report.gapMs / 1000 : 0)
      .text,
  });
  const dismissReport = (): void => tripReports.dismissReport();
  const fixAction = getFixAction(report);
  return (
    <Sheet
      isVisible
      onClose={dismissReport}
      title={t(`recording.report.${report.type}.title`)}
      message={message}
      footer={
        <>
          {fixAction && (
            <Button
              variant="secondary"
              label={t(fixAction.labelKey)}
              onPress={() => {
                dismissReport();
                navigation.navigate(fixAction.screenName);
              }}
            />
          )}
          <Button label={t('recording.report.done')} onPress={dismissReport} />
        </>
      }
    >
      <TripFigures report={report} />
      {report.type === 'recovered' && report.damagedSegmentCount > 0 && (
        <Banner
          icon={FileWarning}
          title={t('recording.report.recovered.damaged', {count: report.damagedSegmentCount})}
        />
      )}
    </Sheet>
  );
});

/** The screen on which the user can remove the cause of `report`. */
function getFixAction(report: TripProblemReport): typeof FREE_SPACE | typeof PREVENT_GAPS | null {
  switch (report.type) {
    case 'unsaved':
      return FREE_SPACE;
    case 'background_gap':
      return PREVENT_GAPS;
    case 'recovered':
      return report.wasInBackground ? PREVENT_GAPS : null;
  }
}

function TripFigures({report}: {report: TripProblemReport}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {trip} = report;
  return (
    <Card variant="inset">
      <StatRow>
        <Stat
          label={t('recording.figures.distance')}
          {...formatters.formatDistance(trip.distanceM, trip.vehicleType)}
        />
        <Stat
          label={t('recording.report.duration')}
          {...formatters.formatDuration(getTripDurationS(trip))}
        />
        {report.type === 'recovered' ? (
          <Stat
            label={t('recording.report.video')}
            {...formatters.formatDuration(report.videoDurationS)}
          />
        ) : (
          <Stat
            label={t('recording.figures.topSpeed')}
            {...formatters.formatSpeed(trip.maxSpeedMps, trip.vehicleType)}
          />
        )}
      </StatRow>
    </Card>
  );
}
