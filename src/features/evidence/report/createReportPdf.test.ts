import {PDFDocument} from '@cantoo/pdf-lib';

import {FakeClock} from '../../../../dev/fakes/FakeClock';
import {FakeDevice} from '../../../../dev/fakes/FakeDevice';
import {FakeGeocoder} from '../../../../dev/fakes/FakeGeocoder';
import {createTestEventRecord} from '../../../../dev/testing/createTestEventRecord';
import {readPdfText} from '../../../../dev/testing/readPdfText';
import {Localization} from '../../../i18n/Localization';
import {createReportPdf} from './createReportPdf';

function createPdf({language = 'pt-BR', geocoder = new FakeGeocoder(), ...overrides} = {}) {
  const localization = new Localization(
    {language, unitSystem: 'metric'},
    new FakeDevice(),
    new FakeClock(),
  );
  const report = {
    record: createTestEventRecord(),
    receivedAt: null,
    createdAt: Date.UTC(2027, 0, 11),
    files: [],
    ...overrides,
  };
  return createReportPdf(report, localization, geocoder);
}

async function createText(options?) {
  return readPdfText(await createPdf(options));
}

it('fits one page with many files', async () => {
  const files = Array(20).fill({name: 'clip.mp4', sizeBytes: 1, sha256: '0'.repeat(64)});

  expect((await PDFDocument.load(await createPdf({files}))).getPageCount()).toBe(1);
});

it('keeps Portuguese accents', async () => {
  expect(await createText()).toMatch(/Relatório de ocorrência.*Pico de aceleração.*São Paulo/s);
});

it('states the time in the zone of the event', async () => {
  expect(await createText()).toContain(
    '10 de janeiro de 2027, 11:28:07 (UTC-03:00) · America/Sao_Paulo',
  );
});

it('states the time of receipt when it is known', async () => {
  const text = await createText({receivedAt: Date.UTC(2027, 0, 10, 14, 28, 9)});

  expect(text).toContain('Recebido pelo servidor\n10 de janeiro de 2027, 11:28:09');
});

it('encodes every character of the English report', async () => {
  expect(await createText({language: 'en'})).not.toContain('?');
});

it('writes a letter that the font lacks without its accent', async () => {
  expect(await createText({geocoder: {lookup: () => 'Plzeň'}})).toContain('Plzen');
});

it('says what is missing for an event without position or samples', async () => {
  const accelerationTrace = {startTimestamp: 0, intervalMs: 20, magnitudesG: []};
  const record = createTestEventRecord({
    latitude: null,
    longitude: null,
    route: [],
    accelerationTrace,
  });

  expect(await createText({language: 'en', record})).toMatch(/No GPS position.*Not measured/s);
});

it('says how far from the event an old position was measured', async () => {
  const record = createTestEventRecord();

  const text = await createText({
    language: 'en',
    record: {...record, route: record.route.slice(0, 31)},
  });

  expect(text).toContain('measured 30 s from the incident');
});
