import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

async function openStorage(phone: Phone) {
  await phone.completeOnboarding();
  await phone.getButton('Settings').click();
  await phone.getButton('Free up space').click();
}

scene('storage-empty', async ({phone, capture}) => {
  await openStorage(phone);
  await capture('storage-empty');
});

scene('storage-loading', async ({phone, capture}) => {
  await phone.evaluate(({services}) => {
    services.storageCleaner.summarizeCategories = () => new Promise(() => undefined);
  });
  await openStorage(phone);
  await capture('storage-loading');
});

scene('storage-error', async ({phone, capture}) => {
  await phone.evaluate(({services}) => {
    services.storageCleaner.summarizeCategories = () => Promise.reject(new Error('disk I/O error'));
  });
  await openStorage(phone);
  await capture('storage-error');
});

scene('storage-device-full', async ({phone, capture}) => {
  await phone.setConditions({capacityBytes: 0.5e9});
  await openStorage(phone);
  await capture('storage-device-full');
});

scene('storage-all-protected', async ({phone, capture}) => {
  await phone.evaluate(({services}) => services.storage.setEventClipBytes(16e9));
  await openStorage(phone);
  await capture('storage-all-protected');

  await phone.getButton(/^Storage cap/).click();
  await phone.page.getByRole('radio', {name: '8 GB', exact: true}).click();
  await capture('storage-cap-below-usage');
});
