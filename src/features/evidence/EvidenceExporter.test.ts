import {createHash} from 'node:crypto';

import {strFromU8, unzipSync} from 'fflate';

import {createSyntheticVideoSource} from '../../../dev/fakes/syntheticVideoSource';
import {recordImpact} from '../../../dev/testing/eventHarness';
import {readPdfText} from '../../../dev/testing/readPdfText';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {getClipPath} from '../events/eventFiles';
import {saveEventRecord} from '../events/eventQueries';

let phone;
let record;

beforeEach(async () => {
  const videoSource = {...createSyntheticVideoSource(), isPaddedToBitrate: false};
  phone = await RecordingHarness.create({videoSource});
  phone.platform.network.setConnectionType('offline');
  record = await recordImpact(phone);
});

afterEach(() => jest.restoreAllMocks());

function exportEvent() {
  return phone.services.evidenceExporter.exportEvent(record.id);
}

async function exportFiles() {
  await exportEvent();
  return unzipSync(phone.platform.shareSheet.sharedItems[0].bytes);
}

function listTemporaryPaths() {
  return [...phone.platform.fileSystem.files.keys()].filter(path => path.startsWith('temporary/'));
}

it('shares one archive with the report, the video and the measurements', async () => {
  expect(Object.keys(await exportFiles())).toEqual([
    'report.pdf',
    'clip.mp4',
    'road-camera_12-00-00.mp4',
    'route.gpx',
    'measurements.csv',
  ]);
});

it('copies the full-quality segment byte for byte', async () => {
  const [segment] = await phone.readSegments();

  expect((await exportFiles())['road-camera_12-00-00.mp4']).toEqual(
    await phone.platform.fileSystem.readFile(segment.localPath),
  );
});

it('states the SHA-256 of every other file in the report', async () => {
  const {'report.pdf': report, ...files} = await exportFiles();

  const hashes = Object.values(files).map(bytes =>
    createHash('sha256').update(bytes).digest('hex'),
  );
  expect((await readPdfText(report)).match(/\b[0-9a-f]{64}\b/g)).toEqual(hashes);
});

it('states in the report the duration of the attached clip, not that of the record', async () => {
  const clipSpans = [{...record.clipSpans[0], durationS: 35}];
  await saveEventRecord(phone.services.database, {...record, clipSpans});

  expect(await readPdfText((await exportFiles())['report.pdf'])).toContain(
    '20 s, with the incident',
  );
});

it('states in the report that there is no clip when its file is gone', async () => {
  await phone.platform.fileSystem.deleteFile(getClipPath(record.id));

  expect(await readPdfText((await exportFiles())['report.pdf'])).toContain('No clip');
});

it('shares the clip alone under a name with the time of the event', async () => {
  await phone.services.evidenceExporter.exportClip(record.id);

  expect(phone.platform.shareSheet.sharedItems).toMatchObject([
    {
      path: 'temporary/evidence/clip_2027-01-10_12-00-17.mp4',
      bytes: await phone.platform.fileSystem.readFile(getClipPath(record.id)),
    },
  ]);
});

it('writes every point of the route to the GPX', async () => {
  const gpx = strFromU8((await exportFiles())['route.gpx']);

  expect(gpx.match(/<trkpt /g)).toHaveLength(record.route.length);
});

it('leaves out a segment whose file is missing', async () => {
  const [segment] = await phone.readSegments();
  await phone.platform.fileSystem.deleteFile(segment.localPath);

  expect(Object.keys(await exportFiles())).toHaveLength(4);
});

it('refuses when the archive would not fit on the phone', async () => {
  const [segment] = await phone.readSegments();
  phone.platform.fileSystem.padFile(segment.localPath, 2e6);
  phone.platform.fileSystem.setFreeBytes(1e6);

  expect(await exportEvent()).toBe('no_space');
});

it('keeps only the archive after sharing', async () => {
  await exportEvent();

  expect(listTemporaryPaths()).toEqual(['temporary/evidence/evidence_2027-01-10_12-00-17.zip']);
});

it('deletes the archive at the next launch', async () => {
  await exportEvent();

  phone = await phone.relaunch();
  await phone.platform.clock.settle();

  expect(listTemporaryPaths()).toEqual([]);
});

it('deletes every temporary file after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.platform.shareSheet, 'shareFile').mockRejectedValue(new Error('unavailable'));

  await exportEvent();

  expect(listTemporaryPaths()).toEqual([]);
});
