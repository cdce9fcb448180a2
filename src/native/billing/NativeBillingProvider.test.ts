import * as iap from 'react-native-iap';

import {NativeBillingProvider} from './NativeBillingProvider';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const {parseErrorStringToJsonObj} = jest.requireActual('react-native-iap');

const PURCHASE = {id: '1', productId: 'pro_monthly', purchaseToken: 'token'};
const REQUEST = {productId: 'pro_monthly', accountId: 'account', replacement: null};

function createOffer(offerTokenAndroid, displayPrice, phaseCount) {
  const pricingPhasesAndroid = {pricingPhaseList: Array(phaseCount).fill({})};
  return {offerTokenAndroid, displayPrice, price: 19.9, pricingPhasesAndroid};
}

function emitToListener(addListener, value) {
  addListener.mock.calls[0][0](value);
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.parseErrorStringToJsonObj.mockImplementation(parseErrorStringToJsonObj);
  iap.initConnection.mockResolvedValue(true);
  const subscriptionOffers = [createOffer('trial', 'Free', 2), createOffer('base', 'R$ 19,90', 1)];
  iap.fetchProducts.mockResolvedValue([
    {id: 'pro_monthly', platform: 'android', subscriptionOffers},
  ]);
  iap.requestPurchase.mockImplementation(async () =>
    emitToListener(iap.purchaseUpdatedListener, PURCHASE),
  );
});

it("takes the price of Google's base plan, not of a trial offer", async () => {
  const prices = await new NativeBillingProvider('play_store').fetchPrices();

  expect(prices).toEqual({pro_monthly: {text: 'R$ 19,90', amount: 19.9}});
});

it.each([
  ['app_store', {apple: {sku: 'pro_monthly', appAccountToken: 'account'}}],
  ['play_store', {google: {skus: ['pro_monthly'], obfuscatedAccountId: 'account'}}],
])('attaches the account id in %s', async (store, expected) => {
  await new NativeBillingProvider(store).requestPurchase(REQUEST);

  expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject(expected);
});

it.each([
  [true, 'with-time-proration'],
  [false, 'deferred'],
])('replaces with isImmediate %s in mode %s', async (isImmediate, replacementMode) => {
  const purchase = {token: 'old-token', productId: 'essential_monthly'};

  await new NativeBillingProvider('play_store').requestPurchase({
    ...REQUEST,
    replacement: {purchase, isImmediate},
  });

  expect(iap.requestPurchase.mock.calls[0][0].request.google).toMatchObject({
    purchaseToken: 'old-token',
    subscriptionProductReplacementParams: {oldProductId: 'essential_monthly', replacementMode},
  });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['billing-unavailable', 'unavailable'],
  ['purchase-error', 'failed'],
])('maps error %s to reason %s', async (code, reason) => {
  iap.requestPurchase.mockImplementation(async () =>
    emitToListener(iap.purchaseErrorListener, {code}),
  );

  await expect(
    new NativeBillingProvider('app_store').requestPurchase(REQUEST),
  ).rejects.toMatchObject({reason});
});

it('is unavailable when the phone does not allow payments', async () => {
  iap.initConnection.mockResolvedValue(false);

  await expect(new NativeBillingProvider('app_store').fetchPrices()).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('maps the error of getAvailablePurchases, whose code is JSON in its message', async () => {
  iap.getAvailablePurchases.mockRejectedValue(
    new Error('{"code":"billing-unavailable","message":"Billing API version is not supported"}'),
  );

  await expect(new NativeBillingProvider('play_store').listHeldPurchases()).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it.each([
  [false, 1],
  [true, 0],
])('with isAcknowledgedAndroid %s, finishes %i times', async (isAcknowledgedAndroid, expected) => {
  iap.getAvailablePurchases.mockResolvedValue([{...PURCHASE, isAcknowledgedAndroid}]);

  await new NativeBillingProvider('play_store').finishPurchase({id: PURCHASE.id});

  expect(iap.finishTransaction).toHaveBeenCalledTimes(expected);
});
