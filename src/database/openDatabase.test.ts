import {SqlJsConnection} from '../../dev/fakes/SqlJsConnection';
import {openDatabase} from './openDatabase';

const notesMigration = {name: 'notes', statements: ['CREATE TABLE notes (text TEXT)']};

async function openNotesDatabase() {
  return openDatabase(await SqlJsConnection.open(), [notesMigration]);
}

describe('openDatabase', () => {
  it('keeps rows when a later release adds a migration', async () => {
    const connection = await SqlJsConnection.open();
    const oldDatabase = await openDatabase(connection, [notesMigration]);
    await oldDatabase.executeQuery("INSERT INTO notes VALUES ('kept')");

    const database = await openDatabase(connection, [
      notesMigration,
      {name: 'author', statements: ['ALTER TABLE notes ADD author TEXT']},
    ]);

    expect(await database.executeQuery('SELECT * FROM notes')).toEqual([
      {text: 'kept', author: null},
    ]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const connection = await SqlJsConnection.open();
    const invalidMigration = {name: 'notes', statements: [...notesMigration.statements, 'INVALID']};
    await expect(openDatabase(connection, [invalidMigration])).rejects.toThrow('syntax error');

    await expect(openDatabase(connection, [notesMigration])).resolves.toBeDefined();
  });
});

describe('Database', () => {
  it('keeps a write issued during a transaction that rolls back', async () => {
    const database = await openNotesDatabase();

    await Promise.allSettled([
      database.runTransaction(async transaction => {
        await transaction.executeQuery("INSERT INTO notes VALUES ('rolled back')");
        throw new Error('Simulated failure');
      }),
      database.executeQuery("INSERT INTO notes VALUES ('kept')"),
    ]);

    expect(await database.executeQuery('SELECT text FROM notes')).toEqual([{text: 'kept'}]);
  });
});
