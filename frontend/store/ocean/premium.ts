import type { Subscription } from '@bottle/protocol/premium';
import type { Http } from '../../api/http';
import { checkIfLost } from '../../api/lost-answer';
import { getSubscription, postReceipt } from '../../api/premium';
import {
  createBilling,
  hasStore,
  type Entitlement,
  type Mode,
  type Product,
} from '../../billing/billing';
import { selectConfig } from '../session/me';
import { server } from '../server';
import type { RootState } from '../store';

export interface Offer {
  products: Product[];
  subscription: Subscription | null;
}

const readSubscription = async (http: Http): Promise<Subscription | null> =>
  (await getSubscription(http)).subscription;

/** Only the server makes a member Premium, so whatever fails before it leaves the free plan. */
async function submit(http: Http, entitlement: Entitlement | null): Promise<void> {
  if (!entitlement) return;
  await checkIfLost(
    postReceipt(http, entitlement.receipt),
    async () => (await readSubscription(http))?.receipt === entitlement.receipt,
  );
}

export const { useOfferQuery, useBuyPremiumMutation, useRestorePremiumMutation } =
  server.injectEndpoints({
    endpoints: (build) => ({
      offer: build.query<Offer, Mode>({
        query: (mode) => async (http) => ({
          subscription: await readSubscription(http),
          products: await createBilling(mode, { http }).getProducts(),
        }),
        providesTags: ['Me'],
      }),
      buyPremium: build.mutation<null, { mode: Mode; productId: string }>({
        query:
          ({ mode, productId }) =>
          async (http) => {
            const billing = createBilling(mode, { http });
            // A purchase that is still running is never made twice.
            const owned = await billing.currentEntitlement();
            await submit(http, owned ?? (await billing.purchase(productId)));
          },
        invalidatesTags: ['Me'],
      }),
      restorePremium: build.mutation<null, Mode>({
        query: (mode) => async (http) =>
          submit(http, await createBilling(mode, { http }).restore()),
        invalidatesTags: ['Me'],
      }),
    }),
  });

/** While this is false, no screen may offer Premium. */
export const selectPremiumOnSale = (state: RootState): boolean =>
  hasStore(selectConfig(state)?.mode);
