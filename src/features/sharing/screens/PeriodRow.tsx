import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {ListRow} from '../../../ui/ListRow';
import {SPACING} from '../../../ui/theme/tokens';
import {useIsTouchLocked} from '../../../ui/touchLock';
import type {LinkDraft} from '../LinkDraft';
import {usePeriodLabels} from './usePeriodLabels';

export type PeriodEnd = 'from' | 'to';

interface PeriodRowProps {
  end: PeriodEnd;
  draft: LinkDraft;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
}

/** One end of the period, with the system's picker while it is open. */
export const PeriodRow = observer(function PeriodRow({
  end,
  draft,
  isOpen,
  onToggle,
}: PeriodRowProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {formatDateTime} = usePeriodLabels();
  const {DateTimePicker} = useServices().platform;
  const isTouchLocked = useIsTouchLocked();
  const isStart = end === 'from';
  const timestamp = isStart ? draft.scope.fromTimestamp : draft.scope.toTimestamp;
  return (
    <View>
      <ListRow
        icon={isStart ? CircleDot : Flag}
        iconTone={isOpen ? 'accent' : 'neutral'}
        title={t(`sharing.${end}`)}
        value={formatDateTime(timestamp)}
        onPress={() => onToggle(!isOpen)}
      />
      {isOpen && !isTouchLocked && (
        <View style={styles.picker}>
          <DateTimePicker
            timestamp={timestamp}
            minTimestamp={draft.minTimestamp}
            maxTimestamp={draft.maxTimestamp}
            locale={locale}
            onChange={value => (isStart ? draft.setStart(value) : draft.setEnd(value))}
            onDismiss={() => onToggle(false)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({picker: {alignItems: 'center', paddingBottom: SPACING.md}});
