import { createSlice, nanoid } from "@reduxjs/toolkit";
import Refusal from "../services/Refusal.js";

/** The one short message at the foot of the screen, as a key of locales/ and its values. */
const notice = createSlice({
  name: "notice",
  initialState: null,
  reducers: {
    notify: {
      prepare: (key, values) => ({ payload: { id: nanoid(), key, values } }),
      reducer: (_, { payload }) => payload
    },
    dismissNotice: () => null
  }
});

export const { notify, dismissNotice } = notice.actions;
export default notice;

export function refusalOf(error) {
  const { code, details } = error instanceof Refusal ? error : new Refusal("unexpected");
  // eslint-disable-next-line no-console -- the user's message cannot name this cause.
  if (code === "unexpected") console.error(error);
  return { code, details };
}

export function notifyFailure(error) {
  const { code, details } = refusalOf(error);
  return notify(`refusal.${code}`, details);
}

/** A thunk whose failure is shown to the user. */
export const attempt = (work) => async (dispatch, getState, services) => {
  try {
    return await work(services, dispatch, getState);
  } catch (error) {
    dispatch(notifyFailure(error));
    return undefined;
  }
};

/** A thunk for a form, which shows a refusal beside its field. Gives `{ value }` or `{ refusal }`. */
export const submit = (work) => (_dispatch, _getState, services) =>
  work(services).then(
    (value) => ({ value }),
    (error) => ({ refusal: refusalOf(error) })
  );
