import { areaSlice } from '../areaSlice.js';

export const {
  useFounderOfferQuery,
  usePurchaseProgressQuery,
  useSubscribeMutation,
  useRestorePurchaseMutation,
  useWallPageMutation,
} = areaSlice((build) => ({
  founderOffer: build.remote((account, _, { billing }) => account.founders.offer(billing)),
  purchaseProgress: build.live(['founders'], (account) => account.founders.progress()),
  subscribe: build.action((account, _, { billing }) => account.founders.subscribe(billing)),
  restorePurchase: build.action((account, _, { billing }) => account.founders.restore(billing)),
  wallPage: build.action((account, cursor) => account.founders.wall(cursor), { quiet: true }),
}));

/** A thunk that keeps the server told of what the store knows, until the account closes. */
export const followPurchases =
  () =>
  (_dispatch, _getState, { session: { account }, billing }) =>
    account.founders.follow(billing);
