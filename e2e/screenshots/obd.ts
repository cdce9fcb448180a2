import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {scene} from '../support/scene';

scene('engine obstacles', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.setConditions({isAdapterInRange: false});
  await phone.getButton('Engine').click();
  await capture('engine-scanning');
  await phone.advanceTime(11_000);
  await capture('engine-no-adapter');
  await phone.setConditions({bluetoothState: 'off'});
  await capture('engine-bluetooth-off');
  await phone.getButton('Saved history').click();
  await capture('engine-history-empty');
  await phone.relaunch({
    permissions: {...createPermissionStatuses('granted'), bluetooth: 'blocked'},
  });
  await phone.getButton('Engine').click();
  await capture('engine-denied');
});

scene('engine', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.setConditions({isIgnitionOn: false});
  await phone.getButton('Engine').click();
  await phone.getText('Looking for adapters…').waitFor();
  await phone.advanceTime(11_000);
  await capture('engine-adapters');
  await phone.getButton('OBDII').click();
  await capture('engine-connecting');
  await phone.advanceTime(3000);
  await capture('engine-ignition-off');
  await phone.setConditions({isIgnitionOn: true});
  await phone.advanceTime(10_000);
  await capture('engine');
  await phone.setConditions({faultSet: 'several'});
  await phone.advanceTime(16_000);
  await phone.getButton('Clear codes').click();
  await capture('engine-clear');
  await phone.getButton('Save and clear').click();
  await phone.advanceTime(3000);
  await phone.getButton(/Saved history/).click();
  await capture('engine-history');
  await phone.getButton('Back').click();
  await phone.setConditions({isAdapterInRange: false});
  await phone.advanceTime(3000);
  await capture('engine-unreachable');
});

scene('engine failures', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.evaluate(({platform}) => void (platform.bluetooth.vehicle.silentService = 0x03));
  await phone.getButton('Engine').click();
  await phone.getText('Looking for adapters…').waitFor();
  await phone.advanceTime(1000);
  await phone.getButton('OBDII').click();
  await phone.advanceTime(5000);
  await capture('engine-codes-unreadable', {
    prepare: () => phone.getText(/could not be read|ler os códigos/).scrollIntoViewIfNeeded(),
  });

  await phone.getButton(/Saved history/).click();
  await phone.evaluate(({services}) => void (services.obd.snapshots.loadState = 'loading'));
  await capture('engine-history-loading');
  await phone.evaluate(({services}) => void (services.obd.snapshots.loadState = 'failed'));
  await capture('engine-history-error');
});
