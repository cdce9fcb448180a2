import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../../i18n/useFormatters';
import {Button} from '../../../../ui/Button';
import type {DayTrip} from '../../day/dayQueries';
import {findItemIndex} from '../../day/tripTimeline';

interface CursorVideoButtonProps {
  trip: DayTrip;
  timestamp: number;
}

/** Opens the video of the moment picked on the profile. It keeps its room where there is none. */
export function CursorVideoButton({trip, timestamp}: CursorVideoButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const time = useFormatters().formatTimestamp(timestamp, 'time', trip.timeZone);
  const item = trip.timeline[findItemIndex(trip.timeline, timestamp)];
  const segmentId = item?.kind === 'video' ? item.segment.id : null;
  return (
    <Button
      size="small"
      variant="secondaryAccent"
      icon={segmentId ? Video : VideoOff}
      label={t(segmentId ? 'history.profile.watchVideo' : 'history.profile.noVideo', {time})}
      isDisabled={segmentId === null}
      onPress={() => segmentId && navigation.navigate('Player', {segmentId})}
    />
  );
}
