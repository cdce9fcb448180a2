import type {Fault} from '@dashcam/core/obd/obdSnapshot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../ui/Chip';
import {ListRow} from '../../../ui/ListRow';
import {describeFaultCode} from '../describeFaultCode';

/** Returns an array, so that a `ListCard` draws a divider between the rows. */
export function renderFaultRows(faults: readonly Fault[]): ReactElement[] {
  return faults.map(fault => <FaultRow key={`${fault.code} ${fault.status}`} {...fault} />);
}

function FaultRow({code, status}: Fault): ReactElement {
  const {t} = useTranslation();
  const tone = status === 'pending' ? 'neutral' : 'warning';
  return (
    <ListRow
      icon={TriangleAlert}
      iconTone={tone}
      title={code}
      subtitle={describeFaultCode(code, t)}
      trailing={<Chip label={t(`obd.faults.${status}`)} tone={tone} />}
    />
  );
}
