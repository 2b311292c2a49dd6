import type { Subscription } from '@bottle/protocol/premium';
import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import { getSubscription, postReceipt } from '../api/premium';
import { getConfig } from '../api/session';
import {
  createBilling,
  hasStore,
  type Billing,
  type Entitlement,
  type Product,
} from '../billing/billing';
import { refreshMe, selectConfig } from './me';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

export interface Offer {
  products: Product[];
  subscription: Subscription | null;
}

interface ThunkApi {
  dispatch: AppDispatch;
  getState: () => RootState;
  extra: Services;
}

async function billingOf({ getState, extra }: ThunkApi): Promise<Billing> {
  const { mode } = selectConfig(getState()) ?? (await getConfig(extra.http));
  return createBilling(mode, extra);
}

/** Only the server makes a member Premium, so whatever fails before it leaves the free plan. */
async function submit(
  entitlement: Entitlement | null,
  { dispatch, extra }: ThunkApi,
): Promise<Subscription | null> {
  if (!entitlement) return null;
  const { subscription } = await postReceipt(extra.http, entitlement.receipt);
  await dispatch(refreshMe());
  return subscription;
}

export const loadOffer: AppThunk<Offer> = createThunk('premium/loadOffer', async (_, api) => {
  const { subscription } = await getSubscription(api.extra.http);
  const billing = await billingOf(api);
  return { subscription, products: await billing.getProducts() };
});

/** Gives null when the buyer cancels. A purchase that is still running is never made twice. */
export const buyPremium: AppThunk<Subscription | null, string> = createThunk(
  'premium/buy',
  async (productId, api) => {
    const billing = await billingOf(api);
    const owned = await billing.currentEntitlement();
    return submit(owned ?? (await billing.purchase(productId)), api);
  },
);

/** Gives null when the store remembers no purchase. */
export const restorePremium: AppThunk<Subscription | null> = createThunk(
  'premium/restore',
  async (_, api) => submit(await (await billingOf(api)).restore(), api),
);

export const premiumSlice = createSlice({
  name: 'premium',
  initialState: null as Offer | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadOffer.fulfilled, (_, { payload }) => payload)
      .addMatcher(isFulfilled(buyPremium, restorePremium), (offer, { payload }) => {
        if (offer && payload) offer.subscription = payload;
      }),
});

export const selectOffer = (state: RootState): Offer | null => state.premium;

/** While this is false, no screen may offer Premium. */
export const selectPremiumOnSale = (state: RootState): boolean =>
  hasStore(selectConfig(state)?.mode);
