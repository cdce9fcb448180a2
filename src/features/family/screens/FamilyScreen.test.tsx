import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {TEST_EMAIL} from '../../../../dev/testing/StubApi';
import {
  createFollowedPerson,
  StubFamilyApi,
  TEST_VIEWER,
} from '../../../../dev/testing/StubFamilyApi';

let platform;
let stubApi: StubFamilyApi;
let app;

beforeEach(async () => {
  platform = await createFakePlatform();
  stubApi = new StubFamilyApi(platform);
  stubApi.account.displayName = 'Ana';
});

async function pressText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await app.advanceTime(0);
}

async function openFamily({isGuest = false} = {}) {
  app = await renderApp({
    platform,
    prepare: services => isGuest || services.accountManager.signIn(TEST_EMAIL, '123456'),
  });
  await pressText('Family');
}

function countPolls() {
  return stubApi.getRequestBodies(familyEndpoints.listFollowedPeople).length;
}

it('asks a guest to sign in', async () => {
  await openFamily({isGuest: true});

  expect(screen.getByText('Know they got there')).toBeVisible();
});

describe('following', () => {
  beforeEach(() => {
    stubApi.people = [createFollowedPerson(platform.clock.getTimestamp() - 3000)];
  });

  it('shows a live position with its place, age and speed', async () => {
    await openFamily();

    expect(screen.getByText('Live')).toBeVisible();
    expect(screen.getByText(/^Porto Alegre.* · 3\ss ago$/)).toBeVisible();
    expect(screen.getByLabelText('47 km/h')).toBeVisible();
  });

  it('opens the person from their map', async () => {
    await openFamily();

    fireEvent.press(screen.getByRole('button', {name: 'Map of Marina: Live'}));
    await app.advanceTime(0);

    expect(screen.getByText('Stop following')).toBeVisible();
  });

  it('says "No signal" when the position is older than 60 s', async () => {
    await openFamily();

    await app.advanceTime(60_000);

    expect(screen.getByText('No signal')).toBeVisible();
  });

  it('shows no map after the trip has ended', async () => {
    stubApi.people[0].tripStatus = {
      state: 'ended',
      timestamp: platform.clock.getTimestamp() - 12e4,
    };

    await openFamily();

    expect(screen.getByText(/^Trip ended 2\smin ago$/)).toBeVisible();
    expect(screen.queryByTestId('route-map')).toBeNull();
  });

  it('drops a person at the next poll after a removal', async () => {
    await openFamily();

    stubApi.people = [];
    await app.advanceTime(5000);

    expect(screen.queryByText('Marina')).toBeNull();
  });

  it.each(['lost_request', 'stalled'])('clears within 15 s when polls are %s', async fault => {
    await openFamily();

    platform.httpClient.selectFault = () => fault;
    await app.advanceTime(15_000);

    expect(screen.queryByText('Marina')).toBeNull();
    expect(screen.getByText('Can’t update right now')).toBeVisible();
  });

  it('keeps the position through one lost poll', async () => {
    await openFamily();

    platform.httpClient.selectFault = () => 'lost_request';
    await app.advanceTime(5000);

    expect(screen.getByText('Marina')).toBeVisible();
  });

  it('clears and stops polling in the background', async () => {
    await openFamily();

    act(() => platform.appLifecycle.setForeground(false));
    expect(screen.queryByText('Marina')).toBeNull();
    await app.advanceTime(20_000);

    expect(countPolls()).toBe(1);
  });

  it('polls every 5 s until another tab is chosen', async () => {
    await openFamily();
    await app.advanceTime(10_000);

    await pressText('Calendar');
    await app.advanceTime(20_000);

    expect(countPolls()).toBe(3);
  });

  it('forgets the people at sign-out', async () => {
    await openFamily();

    await act(() => app.services.accountManager.signOut());

    expect(app.services.family.following.people).toBeNull();
  });

  it('leaves after a confirmation', async () => {
    await openFamily();
    await pressText('Marina');
    await pressText('Stop following');
    stubApi.people = [];

    await pressText('Stop following');

    expect(stubApi.getRequestBodies({path: createFollowedPerson(0).grantId})).toHaveLength(1);
    expect(screen.getByText(/^Ask someone for their invite code/)).toBeVisible();
  });
});

describe('entering a code', () => {
  async function submitCode(text) {
    await openFamily();
    await pressText('Enter a code');
    fireEvent.changeText(screen.getByLabelText('Invite code'), text);
    await pressText('Follow');
  }

  it.each([' abc def–234 ', 'Follow my trips: type ABC-DEF-234 (valid for 24 hours).'])(
    'sends the code in %j',
    async text => {
      await submitCode(text);

      expect(stubApi.getRequestBodies(familyEndpoints.acceptInvite)).toEqual([{code: 'ABCDEF234'}]);
    },
  );

  it('refuses a short code', async () => {
    await submitCode('ABC');

    expect(screen.getByText('A code has 9 letters and numbers.')).toBeVisible();
  });

  it("shows the server's refusal", async () => {
    stubApi.stubError(familyEndpoints.acceptInvite, 'own_invite');

    await submitCode('ABCDEF234');

    expect(screen.getByText(/^This is your own code/)).toBeVisible();
  });
});

describe('viewers', () => {
  it('requires a name before the first invite', async () => {
    stubApi.account.displayName = null;
    await openFamily();
    await pressText('Invite by code');

    await pressText('Create code');

    expect(screen.getByText('Enter your name.')).toBeVisible();
  });

  it('hands the code to the share sheet', async () => {
    await openFamily();
    await pressText('Invite by code');
    await pressText('Create code');

    await pressText('Share code');

    expect(JSON.stringify(platform.shareSheet.sharedItems)).toContain('ABC-DEF-234');
  });

  it('lists a new invite as pending', async () => {
    await openFamily();
    await pressText('Invite by code');
    await pressText('Create code');

    await pressText('Done');

    expect(screen.getByText('Invite pending')).toBeVisible();
  });

  it('cancels a pending invite after a confirmation', async () => {
    stubApi.hasOpenInvite = true;
    await openFamily();
    await pressText('Cancel');

    await pressText('Cancel invite');

    expect(stubApi.hasOpenInvite).toBe(false);
    expect(screen.queryByText('Invite pending')).toBeNull();
  });

  it('changes the display name', async () => {
    await openFamily();
    await pressText('Your name');
    fireEvent.changeText(screen.getByDisplayValue('Ana'), ' Ana Lúcia ');

    await pressText('Save');

    expect(screen.getByText('Ana Lúcia')).toBeVisible();
  });

  it('shows a name with markup as text', async () => {
    const displayName = '<b>Zé</b> & $t(common.back) {{date}}';
    stubApi.viewers = [{...TEST_VIEWER, displayName}];
    await openFamily();

    await pressText('Remove');

    expect(screen.getByText(`Remove ${displayName}?`)).toBeVisible();
  });

  it('says that the viewer remains when the removal fails', async () => {
    stubApi.viewers = [TEST_VIEWER];
    stubApi.stubError(familyEndpoints.deleteGrant, 'service_unavailable');
    await openFamily();
    await pressText('Remove');

    await pressText('Remove');

    expect(screen.getByText('João can still see you')).toBeVisible();
  });

  it('leads to Privacy when sharing is paused because backup is off', async () => {
    stubApi.viewers = [TEST_VIEWER];
    stubApi.account.consentVersion = null;
    await openFamily();

    await pressText('Turn on');

    expect(screen.getByText('No ads, no tracking')).toBeVisible();
  });

  it('replaces inviting, but not removing, with an upgrade prompt without Pro', async () => {
    stubApi.viewers = [TEST_VIEWER];
    stubApi.account.trialEndsAt = 0;

    await openFamily();

    expect(screen.queryByText('Invite by code')).toBeNull();
    expect(screen.getByText('Share your trips live with Pro')).toBeVisible();
    expect(screen.getByLabelText('Remove João')).toBeVisible();
  });
});
