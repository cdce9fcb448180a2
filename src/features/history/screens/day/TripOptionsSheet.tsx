import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {Banner} from '../../../../ui/Banner';
import {Button} from '../../../../ui/Button';
import {ListCard} from '../../../../ui/Card';
import {ListRow} from '../../../../ui/ListRow';
import {Sheet} from '../../../../ui/Sheet';
import type {DayTrip} from '../../day/dayQueries';

interface TripOptionsSheetProps {
  trip: DayTrip;
  onClose: () => void;
}

/** Exports or deletes a trip. One sheet serves both steps: iOS cannot swap two modals at once. */
export function TripOptionsSheet({trip, onClose}: TripOptionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {history, notices} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const date = formatters.formatTimestamp(trip.tripStartedAt, 'dateTime', trip.timeZone);
  const tripName = t('history.trip.title', {date});

  const runAction = async (action: () => Promise<void>, failureMessage: string): Promise<void> => {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      console.warn(`An action on trip ${trip.tripId} failed`, error);
      setErrorMessage(failureMessage);
    }
    setIsBusy(false);
  };
  const exportTrip = async (): Promise<void> => {
    await history.exportTrip(trip.tripId, tripName);
    onClose();
  };
  const deleteTrip = async (): Promise<void> => {
    if ((await history.deleteTrip(trip.tripId)) === 'in_use') {
      setErrorMessage(t('history.trip.deleteInUse'));
      return;
    }
    notices.showNotice({tone: 'success', title: t('history.trip.deleted')});
    onClose();
  };

  const crossesMidnight =
    trip.tripStartedAt < trip.startedAt || (trip.tripEndedAt ?? 0) > trip.endedAt;
  // The timeline covers this day alone, and the rest of the trip is deleted with it.
  const mayHaveProtectedVideo =
    crossesMidnight ||
    trip.timeline.some(item => item.kind === 'video' && item.segment.isProtected);
  const deletionMessage = [
    t(
      trip.accountId === null
        ? 'history.trip.deleteLocalMessage'
        : 'history.trip.deleteCloudMessage',
    ),
    crossesMidnight && t('history.trip.deleteWholeTrip'),
    trip.events.length > 0 && t('history.trip.deleteKeepsEvents'),
  ];
  const confirmationButtons = (
    <>
      <Button
        label={t('history.trip.delete')}
        variant="danger"
        isLoading={isBusy}
        onPress={() => void runAction(deleteTrip, t('history.trip.deleteFailed'))}
      />
      <Button label={t('history.trip.keep')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={isConfirming ? t('history.trip.deleteTitle') : tripName}
      message={isConfirming ? deletionMessage.filter(Boolean).join(' ') : undefined}
      footer={isConfirming && confirmationButtons}
    >
      {isConfirming && mayHaveProtectedVideo && (
        <Banner icon={Lock} title={t('history.trip.deleteProtected')} />
      )}
      {errorMessage !== null && <Banner tone="danger" icon={CircleAlert} title={errorMessage} />}
      {!isConfirming && (
        <ListCard variant="inset">
          {trip.route.length > 0 && (
            <ListRow
              icon={FileDown}
              title={t('history.trip.exportGpx')}
              subtitle={t('history.trip.exportGpxHint')}
              trailing={isBusy && <ActivityIndicator />}
              hasChevron={false}
              isDisabled={isBusy}
              onPress={() => void runAction(exportTrip, t('history.trip.exportFailed'))}
            />
          )}
          <ListRow
            icon={Trash2}
            iconTone="danger"
            title={t('history.trip.delete')}
            titleColor="dangerText"
            hasChevron={false}
            isDisabled={isBusy}
            onPress={() => {
              setErrorMessage(null);
              setIsConfirming(true);
            }}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
