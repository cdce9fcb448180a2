import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {useServices} from '../../../app/servicesContext';
import {Stat} from '../../../ui/Stat';
import {useReadingFigures} from './useReadingFigures';

/** Its own observer, so that each reading re-renders this figure and not the Dashboard. */
export const RpmFigure = observer(function RpmFigure(): ReactElement {
  const {rpm} = useReadingFigures(useServices().obd.engine.readings);
  return <Stat testID="figure-rpm" hasFixedSize {...rpm} />;
});
