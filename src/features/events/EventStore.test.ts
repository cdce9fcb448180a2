import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../dev/testing/createTestEventRecord';
import {createServices} from '../../app/createServices';
import {saveEventRecord} from './eventQueries';

/** `kinds` is oldest first, and each event's id is its index. */
async function findCrashAmong(kinds) {
  const {database, events} = await createServices(await createFakePlatform());
  for (const [index, kind] of kinds.entries()) {
    const timestamp = Date.UTC(2027, 0, 10, index);
    await saveEventRecord(database, createTestEventRecord({id: String(index), kind, timestamp}));
  }
  return events.findRecentCrash(0);
}

describe('findRecentCrash', () => {
  it('finds a phone that was thrown from its mount', async () => {
    expect(await findCrashAmong(['phone_drop'])).toMatchObject({id: '0'});
  });

  it('prefers an impact to a later drop of the phone', async () => {
    expect(await findCrashAmong(['impact', 'phone_drop'])).toMatchObject({id: '0'});
  });

  it('prefers the newer of two impacts', async () => {
    expect(await findCrashAmong(['impact', 'impact'])).toMatchObject({id: '1'});
  });

  it('ignores bumps and saved moments', async () => {
    expect(await findCrashAmong(['minor_shock', 'manual'])).toBeNull();
  });
});
