import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {useServices} from '../../../app/servicesContext';
import {Row} from '../../../ui/Stack';
import {SaveMomentButton} from '../../events/screens/SaveMomentButton';
import {HoldToStopButton} from './HoldToStopButton';

/** The row of 68 pt controls in thumb reach. */
export const DashboardActions = observer(function DashboardActions(): ReactElement {
  const {recorder} = useServices();
  return (
    <Row gap="md">
      <SaveMomentButton />
      <HoldToStopButton isStopping={recorder.isStopping} onStop={() => void recorder.stopTrip()} />
    </Row>
  );
});
