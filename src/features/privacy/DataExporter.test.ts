import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {zipSync} from 'fflate';

import {launchStubbedPhone} from '../../../dev/testing/SyncTestPhone';
import {DataExporter} from './DataExporter';
import {ARCHIVE_PATH} from './downloadArchive';

const ARCHIVE = zipSync({'account.json': new Uint8Array(100)});
const DOWNLOAD_ROUTE = {method: 'GET', path: '/v1/exports/:scope'} as const;
const EXPECTED_BYTES = 1_000_000;

async function createExporter() {
  const {phone, stubApi} = await launchStubbedPhone();
  const {platform, services} = phone;
  await phone.signIn();
  const url = `${platform.serverUrl}/v1/exports/everything`;
  stubApi.stubOutput(privacyEndpoints.createExportUrl, () => ({url}));
  stubApi.stubResponse(DOWNLOAD_ROUTE, () => new Response(ARCHIVE));
  const exporter = new DataExporter({...services, platform});
  const startExport = () => exporter.startExport('everything', EXPECTED_BYTES);
  const startStalledExport = async () => {
    platform.httpClient.selectFault = request => (request.url === url ? 'stalled' : null);
    void startExport();
    await platform.clock.settle();
  };
  return {platform, services, stubApi, exporter, startExport, startStalledExport};
}

it('hands the downloaded bytes to the share sheet', async () => {
  const {platform, exporter, startExport} = await createExporter();
  await startExport();

  await exporter.shareArchive();

  expect(platform.shareSheet.sharedItems).toMatchObject([
    {mimeType: 'application/zip', bytes: ARCHIVE},
  ]);
});

it('fails and deletes an archive that is cut short', async () => {
  const {platform, stubApi, exporter, startExport} = await createExporter();
  stubApi.stubResponse(DOWNLOAD_ROUTE, () => new Response(ARCHIVE.slice(0, -10)));

  await startExport();

  expect(exporter.state).toEqual({status: 'failed', failure: 'unreachable'});
  expect(await platform.fileSystem.getSizeBytes(ARCHIVE_PATH)).toBeNull();
});

it('reports the rate limit', async () => {
  const {stubApi, exporter, startExport} = await createExporter();
  stubApi.stubError({...DOWNLOAD_ROUTE, summary: '', access: 'public'}, 'rate_limited');

  await startExport();

  expect(exporter.state).toEqual({status: 'failed', failure: 'rate_limited'});
});

it('refuses an export that would fill the phone', async () => {
  const {platform, exporter, startExport} = await createExporter();
  platform.fileSystem.setFreeBytes(2 * EXPECTED_BYTES);

  await startExport();

  expect(exporter.state.status).toBe('no_space');
});

it('fails after a minute without a byte', async () => {
  const {platform, exporter, startStalledExport} = await createExporter();
  await startStalledExport();

  await platform.clock.advance(61_000);

  expect(exporter.state.status).toBe('failed');
});

it('goes on past a minute while the file grows', async () => {
  const {platform, exporter, startStalledExport} = await createExporter();
  await startStalledExport();

  for (const sizeBytes of [1000, 2000]) {
    platform.fileSystem.padFile(ARCHIVE_PATH, sizeBytes);
    await platform.clock.advance(50_000);
  }

  expect(exporter.state).toMatchObject({status: 'downloading', receivedBytes: 2000});
});

it('reports no failure after a cancellation', async () => {
  const {platform, exporter, startStalledExport} = await createExporter();
  await startStalledExport();

  await exporter.discardExport();
  await platform.clock.settle();

  expect(exporter.state).toEqual({status: 'idle'});
});

it('deletes the archive at sign-out', async () => {
  const {platform, services, startExport} = await createExporter();
  await startExport();

  await services.accountManager.signOut();

  expect(await platform.fileSystem.getSizeBytes(ARCHIVE_PATH)).toBeNull();
});
