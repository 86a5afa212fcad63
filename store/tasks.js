import { createSlice } from "@reduxjs/toolkit";
import throttle from "../services/throttle.js";
import { readAgain } from "./queries";

const PROGRESS_PERIOD_MS = 250;

/** Long jobs by name: `{ progress, controller }` while one runs, `{ summary }` when it has a report. */
const tasks = createSlice({
  name: "tasks",
  initialState: {},
  reducers: {
    started(state, { payload: { name, controller } }) {
      state[name] = { controller, progress: { done: 0, total: 0 } };
    },
    progressed(state, { payload: { name, controller, progress } }) {
      if (state[name]?.controller === controller) state[name].progress = progress;
    },
    reportTask(state, { payload: { name, summary } }) {
      state[name] = { summary };
    },
    dismissTask(state, { payload: name }) {
      delete state[name];
    }
  }
});

const { started, progressed } = tasks.actions;
export const { reportTask, dismissTask } = tasks.actions;
export default tasks;

/** Runs `work({ signal, onProgress })` with its progress on screen. A cancelled job may give null. */
export const runTask = (name, work) => async (dispatch) => {
  const controller = new AbortController();
  const show = (progress) => dispatch(progressed({ name, controller, progress }));
  dispatch(started({ name, controller }));
  try {
    return await work({
      signal: controller.signal,
      onProgress: throttle(show, PROGRESS_PERIOD_MS)
    });
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    dispatch(dismissTask(name));
    dispatch(readAgain());
  }
};

export const cancelTask = (name) => (_, getState) => getState().tasks[name]?.controller?.abort();

export const selectIsRunning = (name) => (state) => Boolean(state.tasks[name]?.progress);
export const selectIsAnyRunning = (state) =>
  Object.values(state.tasks).some((task) => task.progress);
