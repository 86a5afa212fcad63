import { createSlice, nanoid } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { tapFeedback } from "../platform/haptics";
import { returnToSharingApp } from "../platform/host";
import { mayPickMedia, pickMedia } from "../platform/pickers";
import { showEverything } from "./browsing";
import { attempt, notify, submit } from "./notice";
import { dismissTask, reportTask, runTask } from "./tasks";

const TIME_TO_READ_SAVED_MS = 700;

/** Shares wait here in turn for the Save sheet. */
const saving = createSlice({
  name: "saving",
  initialState: { shares: [], isPhotoAccessDenied: false },
  reducers: {
    receiveShare: {
      prepare: (share) => ({ payload: { ...share, id: nanoid() } }),
      reducer(state, { payload }) {
        state.shares.push(payload);
      }
    },
    shareClosed(state, { payload: id }) {
      state.shares = state.shares.filter((share) => share.id !== id);
    },
    setPhotoAccessDenied(state, { payload }) {
      state.isPhotoAccessDenied = payload;
    }
  }
});

const { shareClosed } = saving.actions;
export const { receiveShare, setPhotoAccessDenied } = saving.actions;
export default saving;

/** The one way in for shares, pastes, drops and picks. Gives "saved", "duplicate" or "report". */
const saveAll =
  (name, incomings, collectionId) =>
  async (dispatch, _, { library }) => {
    const summary = await dispatch(
      runTask(name, (task) => library.saveMany(incomings, { collectionId, ...task }))
    );
    const { savedIds, duplicateIds } = summary;
    if (savedIds.length) dispatch(showEverything());
    if (savedIds.length === incomings.length) {
      tapFeedback();
      dispatch(
        notify(savedIds.length > 1 ? "save.savedCount" : "save.saved", { number: savedIds.length })
      );
      return "saved";
    }
    if (incomings.length === 1 && duplicateIds.length) {
      dispatch(notify("save.duplicate"));
      router.navigate(`/item/${duplicateIds[0]}`);
      return "duplicate";
    }
    dispatch(reportTask({ name, summary }));
    return "report";
  };

export const importFromPhotos = () =>
  attempt(async (_, dispatch) => {
    if (!(await mayPickMedia())) return dispatch(setPhotoAccessDenied(true));
    const incomings = await pickMedia();
    return incomings.length && dispatch(saveAll("import", incomings));
  });

export const inspectIncoming = (incoming) => submit(({ library }) => library.inspect(incoming));

const leaveIfDone = (share) => (_, getState) => {
  if (share.isFromAnotherApp && !getState().saving.shares.length) returnToSharingApp();
};

export const saveShare = (share, collectionId) =>
  attempt(async (_, dispatch) => {
    const outcome = await dispatch(saveAll("share", share.incomings, collectionId));
    if (outcome === "report") return;
    dispatch(shareClosed(share.id));
    if (outcome === "saved") setTimeout(() => dispatch(leaveIfDone(share)), TIME_TO_READ_SAVED_MS);
  });

export const closeShare = (share) =>
  attempt(async ({ library }, dispatch) => {
    dispatch(shareClosed(share.id));
    dispatch(dismissTask("share"));
    await Promise.all(share.incomings.map(library.discard));
    dispatch(leaveIfDone(share));
  });
