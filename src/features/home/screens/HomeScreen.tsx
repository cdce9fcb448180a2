import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {useServices} from '../../../app/servicesContext';
import {TripReportSheet} from '../../recording/screens/TripReportSheet';
import {HomeMap} from './HomeMap';
import {LocationExplainer} from './LocationExplainer';

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const {permissions} = useServices();
  return (
    <>
      {permissions.locationBlocker === null ? <HomeMap /> : <LocationExplainer />}
      <TripReportSheet />
    </>
  );
});
