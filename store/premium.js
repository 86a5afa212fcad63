import { createSlice } from "@reduxjs/toolkit";
import { attempt, notify } from "./notice";

const premium = createSlice({
  name: "entitlement",
  initialState: null,
  reducers: { entitlementChanged: (_, { payload }) => payload }
});

const { entitlementChanged } = premium.actions;
export default premium;

export const selectIsPremium = (state) => state.entitlement.tier === "premium";

export const refreshEntitlement = () =>
  attempt(async ({ entitlement }, dispatch) =>
    dispatch(entitlementChanged(await entitlement.refresh()))
  );

/** Gives whether the user is now premium. */
const unlock =
  (ask, keyWhenStillFree) =>
  async (dispatch, getState, { entitlement }) => {
    try {
      await ask(entitlement);
    } catch {
      dispatch(notify("premium.failed"));
      return false;
    }
    dispatch(entitlementChanged(entitlement.current()));
    const isPremium = selectIsPremium(getState());
    dispatch(notify(isPremium ? "premium.active" : keyWhenStillFree));
    return isPremium;
  };

export const purchase = (planId) =>
  unlock((entitlement) => entitlement.purchase(planId), "premium.cancelled");

export const restorePurchase = () =>
  unlock((entitlement) => entitlement.restore(), "premium.nothingToRestore");

export const manageSubscription = () => attempt(({ billing }) => billing.openManage());

export const simulateOutcome = (outcome) =>
  attempt(({ billing }) => billing.sandbox.simulate(outcome));

export const endSandboxSubscription = () =>
  attempt(async ({ billing }, dispatch) => {
    await billing.sandbox.endSubscription();
    await dispatch(refreshEntitlement());
    dispatch(notify("premium.ended"));
  });
