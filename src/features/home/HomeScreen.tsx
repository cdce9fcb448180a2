import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {useServices} from '../../app/servicesContext';
import {HomeMap} from './HomeMap';
import {LocationExplainer} from './LocationExplainer';

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const {permissions, recorder} = useServices();
  // A running trip keeps its way back even when location is switched off under it.
  const isBlocked = permissions.locationBlocker !== null && !recorder.isTripActive;
  return isBlocked ? <LocationExplainer /> : <HomeMap />;
});
