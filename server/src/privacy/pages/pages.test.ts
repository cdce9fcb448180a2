import {populateAccount} from '../../../../dev/server/testing/populateAccount';
import {setUpTestServer} from '../../../../dev/server/testing/setUpTestServer';
import {createTestEmail, requestSignInCode, signIn} from '../../../../dev/server/testing/signIn';

const server = setUpTestServer({
  OPERATOR_NAME: 'Silva & <b>Filhos</b>',
  MAP_TILEJSON_URL: 'https://tiles.example.com/planet',
});

async function fetchText(path, init?) {
  return (await fetch(server.url + path, init)).text();
}

function submitForm(fields) {
  return fetchText('/delete-account', {method: 'POST', body: new URLSearchParams(fields)});
}

async function requestCode(email) {
  await submitForm({email});
  return server.getSignInCode(email);
}

function findUser(email) {
  const {database} = server.context;
  return database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
}

describe('the documents', () => {
  it.each([
    ['/privacy', 'Privacy policy'],
    ['/privacy?lang=pt-BR', 'Política de privacidade'],
    ['/terms', 'Terms of use'],
    ['/terms?lang=pt-BR', 'Termos de uso'],
  ])('serve %s as %s', async (path, title) => {
    expect(await fetchText(path)).toContain(`<h1>${title}</h1>`);
  });

  it("show the operator's name as text", async () => {
    const page = await fetchText('/privacy');

    expect(page).toContain('Silva &amp; &lt;b&gt;Filhos&lt;/b&gt;');
    expect(page).not.toContain('<b>');
  });

  it('name the configured tile host', async () => {
    expect(await fetchText('/privacy')).toContain('Maps load from tiles.example.com');
  });

  it.each(['/privacy', '/terms'])('have the same blocks in both languages at %s', async path => {
    const listTags = async language => (await fetchText(`${path}?lang=${language}`)).match(/<\w+/g);

    expect(await listTags('pt-BR')).toEqual(await listTags('en'));
  });
});

describe('the deletion page', () => {
  it('warns that a subscription continues', async () => {
    expect(await fetchText('/delete-account')).toContain('A subscription keeps renewing');
  });

  it('deletes the account and its files', async () => {
    const client = await signIn(server);
    const {id, email} = client.account;
    await populateAccount(client);
    const code = await requestCode(` ${email.toUpperCase()} `);

    const page = await submitForm({
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
      isConfirmed: 'on',
    });

    expect(page).toContain('Account deleted');
    expect([await findUser(email), await server.listFiles(id)]).toEqual([undefined, []]);
  });

  it('answers a code request alike with and without an account', async () => {
    const emails = [(await signIn(server)).account.email, createTestEmail()];

    const pages = await Promise.all(
      emails.map(async email => (await submitForm({email})).replaceAll(email, '')),
    );

    expect(pages[0]).toBe(pages[1]);
  });

  it('creates no account for an unknown email', async () => {
    const email = createTestEmail();

    const page = await submitForm({email, code: await requestCode(email), isConfirmed: 'on'});

    expect(page).toContain('No account to delete');
    expect(await findUser(email)).toBeUndefined();
  });

  it('keeps the account without the confirmation', async () => {
    const {email} = (await signIn(server)).account;

    await submitForm({email, code: await requestCode(email)});

    expect(await findUser(email)).toBeDefined();
  });

  it('refuses a code that was sent for signing in', async () => {
    const client = await signIn(server);
    const {email} = client.account;
    await requestSignInCode(client, email);

    const page = await submitForm({
      email,
      code: await server.getSignInCode(email),
      isConfirmed: 'on',
    });

    expect(page).toContain('That code isn’t right');
    expect(await findUser(email)).toBeDefined();
  });

  it('keeps the code and the confirmation after a wrong code', async () => {
    const email = createTestEmail();
    const wrongCode = (await requestCode(email)) === '000000' ? '000001' : '000000';

    const page = await submitForm({email, code: wrongCode, isConfirmed: 'on'});

    expect(page).toContain(`value="${wrongCode}"`);
    expect(page).toMatch(/name="isConfirmed"[^>]+checked/);
  });

  it('shows a malformed email again as text', async () => {
    expect(await submitForm({email: '"><b>ana'})).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });

  it('explains the limit on codes', async () => {
    const email = createTestEmail();
    for (let index = 0; index < 5; index++) {
      await submitForm({email});
    }

    expect(await submitForm({email})).toContain('Too many attempts');
  });
});
