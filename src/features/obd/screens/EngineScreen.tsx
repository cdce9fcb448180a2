import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Explainer} from '../../../ui/Explainer';
import {SkeletonList} from '../../../ui/Skeleton';
import {AdapterList} from './AdapterList';
import {ConnectedEngine} from './ConnectedEngine';
import {ConnectionProgress} from './ConnectionProgress';
import {DisconnectedLayout} from './DisconnectedLayout';

/** Shows the first obstacle between the phone and the vehicle, or else the engine's readings. */
export const EngineScreen = observer(function EngineScreen(): ReactElement {
  const {t} = useTranslation();
  const {obd, permissions} = useServices();
  const {connection, scanner} = obd;
  const {bluetoothState} = scanner;
  const isPermitted = permissions.isGranted('bluetooth');
  const isUsable = isPermitted && bluetoothState === 'on';

  useEffect(() => (isPermitted ? scanner.watchBluetooth() : undefined), [isPermitted, scanner]);
  useEffect(() => (isUsable ? connection.retainConnection() : undefined), [connection, isUsable]);

  if (!isPermitted || bluetoothState === 'unauthorized') {
    const action =
      permissions.statuses.bluetooth === 'requestable'
        ? {
            label: t('permissions.allow'),
            onPress: () => void permissions.requestPermission('bluetooth'),
          }
        : {
            label: t('common.openSystemSettings'),
            onPress: () => void permissions.openSystemSettings(),
          };
    return (
      <DisconnectedLayout>
        <Explainer
          icon={Bluetooth}
          tone="accent"
          title={t('obd.permission.title')}
          message={t('obd.permission.message')}
          action={action}
        />
      </DisconnectedLayout>
    );
  }
  if (bluetoothState === null) {
    return (
      <DisconnectedLayout>
        <SkeletonList rowCount={2} />
      </DisconnectedLayout>
    );
  }
  if (bluetoothState !== 'on') {
    return (
      <DisconnectedLayout>
        <Explainer
          icon={BluetoothOff}
          title={t(`obd.bluetooth.${bluetoothState}.title`)}
          message={t(`obd.bluetooth.${bluetoothState}.message`)}
        />
      </DisconnectedLayout>
    );
  }
  if (connection.adapter === null) {
    return <AdapterList />;
  }
  if (connection.status === 'connected') {
    return <ConnectedEngine adapter={connection.adapter} />;
  }
  const status = connection.status === 'idle' ? 'connecting' : connection.status;
  return <ConnectionProgress adapter={connection.adapter} status={status} />;
});
