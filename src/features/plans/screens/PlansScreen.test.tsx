import {fireEvent, screen} from '@testing-library/react-native';

import {createStoreSubscription} from '../../../../dev/billing/fakeStoreUpdate';
import {BillingStubApi} from '../../../../dev/billing/testing/BillingStubApi';
import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import {TEST_EMAIL} from '../../../../dev/testing/StubApi';
import {PlansScreen} from './PlansScreen';
import {RenewalWarning} from './RenewalWarning';

let platform;
let api;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  platform = await createFakePlatform();
  api = new BillingStubApi(platform);
});

function renderSignedIn(element = <PlansScreen />) {
  const prepare = services => services.accountManager.signIn(TEST_EMAIL, '123456');
  return renderScreen(element, {platform, prepare});
}

function subscribe(overrides = {}) {
  api.setSubscription(createStoreSubscription(api.serverTimestamp, overrides));
}

it("shows the store's yearly price and what it saves", async () => {
  await renderSignedIn();

  fireEvent.press(screen.getByRole('radio', {name: 'Yearly'}));

  expect(screen.getByLabelText('R$ 189,90 /year')).toBeOnTheScreen();
  expect(screen.getByText('Save 20%')).toBeOnTheScreen();
});

it('says that buying during the trial is charged today', async () => {
  await renderSignedIn();

  expect(screen.getAllByText('Charged today, even during your trial.')).toHaveLength(2);
});

it('says that an upgrade starts now', async () => {
  subscribe({productId: 'essential_monthly'});

  await renderSignedIn();

  expect(screen.getByText(/^Starts now/)).toBeOnTheScreen();
});

it('says that a cancelled purchase cost nothing', async () => {
  platform.billing.behavior = 'cancelled';
  const {advanceTime} = await renderSignedIn();

  fireEvent.press(screen.getByRole('button', {name: 'Choose Pro'}));
  await advanceTime(0);

  expect(screen.getByText(/You weren’t charged/)).toBeOnTheScreen();
});

it('disables buying while offline', async () => {
  const {advanceTime} = await renderScreen(<PlansScreen />, {
    platform,
    prepare: () => platform.network.setConnectionType('offline'),
  });
  await advanceTime(0);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose Pro'})).toBeDisabled();
});

it('loads the prices again after the store was unavailable', async () => {
  platform.billing.behavior = 'unavailable';
  const {advanceTime} = await renderSignedIn();
  platform.billing.behavior = 'approve';

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime(0);

  expect(screen.getByLabelText('R$ 19,90 /month')).toBeOnTheScreen();
});

it.each([
  [{}, /Pro monthly renews on/],
  [{willRenew: false}, /Pro monthly ends on/],
  [{nextProductId: 'essential_yearly'}, /then Essential yearly/],
  [{status: 'grace'}, /The renewal wasn’t paid/],
  [{status: 'suspended'}, /paused or unpaid/],
])('describes a subscription with %j', async (overrides, expected) => {
  subscribe(overrides);

  await renderSignedIn();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('RenewalWarning', () => {
  it('links to the store that bills the account', async () => {
    subscribe({store: 'play_store'});
    await renderSignedIn(<RenewalWarning />);

    fireEvent.press(screen.getByRole('button', {name: 'Manage'}));

    expect(platform.shareSheet.sharedItems).toEqual([
      {type: 'url', url: 'https://play.google.com/store/account/subscriptions'},
    ]);
  });

  it('is absent when the subscription will not renew', async () => {
    subscribe({willRenew: false});

    await renderSignedIn(<RenewalWarning />);

    expect(screen.queryByText('Your subscription keeps renewing')).toBeNull();
  });
});
