import pg from 'pg';

import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import type {TestServer} from '../support/startTestServer';

/** Starts on the sign-in screen. */
export async function signInThroughScreen(phone: Phone, email: string): Promise<void> {
  await phone.page.getByLabel('Email').fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.page.getByLabel('Code', {exact: true}).fill(await phone.readSignInCode(email));
}

/** Records 10 s of a trip without the screens, and then a shock of `shockG` when it is given. */
export async function recordShortTrip(
  phone: Phone,
  {shockG}: {shockG?: number} = {},
): Promise<void> {
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.advanceTime(10_000);
  if (shockG !== undefined) {
    await phone.triggerShock(shockG);
  }
  await phone.evaluate(async ({services, clockDriver}) => {
    await Promise.all([services.recorder.stopTrip(), clockDriver.advanceTime(2000)]);
  });
  await phone.advanceTime(0);
}

/** Reads the server's database itself, which also shows rows that the API would hide. */
export async function countServerRows(
  server: TestServer,
  table: string,
  accountId: string,
): Promise<number> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  try {
    const sql = `SELECT 1 FROM ${pg.escapeIdentifier(table)} WHERE user_id = $1`;
    return (await client.query(sql, [accountId])).rows.length;
  } finally {
    await client.end();
  }
}

export async function getAccountId(phone: Phone): Promise<string> {
  return (await phone.evaluate(({services}) => services.account.accountId))!;
}
