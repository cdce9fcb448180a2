import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Plug from 'lucide-react-native/icons/plug';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {Explainer} from '../../../ui/Explainer';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {DisconnectedLayout} from './DisconnectedLayout';
import {useSelectAdapter} from './useSelectAdapter';

export const AdapterList = observer(function AdapterList(): ReactElement {
  const {t} = useTranslation();
  const {scanner} = useServices().obd;
  const selectAdapter = useSelectAdapter();
  const adapters = scanner.devices.filter(device => device.isLikelyAdapter);
  const otherDevices = scanner.devices.filter(device => !device.isLikelyAdapter);

  useEffect(() => {
    scanner.startScan();
    return () => scanner.stopScan();
  }, [scanner]);

  const renderDevices = (devices: typeof adapters): ReactElement => (
    <ListCard>
      {devices.map(device => (
        <ListRow
          key={device.id}
          title={device.name}
          icon={device.isLikelyAdapter ? Plug : Bluetooth}
          iconTone={device.isLikelyAdapter ? 'accent' : 'neutral'}
          onPress={() => selectAdapter(device)}
        />
      ))}
    </ListCard>
  );

  return (
    <DisconnectedLayout
      footer={
        <Button
          label={t(scanner.isScanning ? 'obd.scan.inProgress' : 'obd.scan.again')}
          variant={adapters.length > 0 ? 'secondary' : 'primary'}
          isLoading={scanner.isScanning}
          onPress={() => scanner.startScan()}
        />
      }
    >
      {adapters.length > 0 ? (
        <Section title={t('obd.scan.adapters')} footnote={t('obd.scan.instructions')}>
          {renderDevices(adapters)}
        </Section>
      ) : (
        <Explainer
          icon={BluetoothSearching}
          tone={scanner.isScanning ? 'accent' : 'warning'}
          title={t(scanner.isScanning ? 'obd.scan.searching' : 'obd.scan.emptyTitle')}
          message={t('obd.scan.instructions')}
        />
      )}
      {otherDevices.length > 0 && (
        <Section title={t('obd.scan.otherDevices')}>{renderDevices(otherDevices)}</Section>
      )}
    </DisconnectedLayout>
  );
});
