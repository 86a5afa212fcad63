import { pickArchive } from "../platform/pickers";
import { handOverFile } from "../platform/sending";
import { showEverything } from "./browsing";
import { attempt, notify } from "./notice";
import { refreshEntitlement } from "./premium";
import { cancelTask, dismissTask, reportTask, runTask } from "./tasks";

export const exportLibrary = () =>
  attempt(async ({ library }, dispatch) => {
    const archive = await dispatch(runTask("export", library.exportArchive));
    if (archive) await handOverFile({ ...archive, mimeType: "application/zip" });
  });

export const importLibrary = () =>
  attempt(async ({ library }, dispatch) => {
    const archive = await pickArchive();
    if (!archive) return;
    const summary = await dispatch(
      runTask("restore", (task) => library.importArchive(archive.file, task))
    ).finally(() => library.discard(archive));
    if (summary) dispatch(reportTask({ name: "restore", summary }));
  });

/** Gives true once everything is gone. */
export const deleteAllData = () =>
  attempt(async (services, dispatch, getState) => {
    const taskNames = () => Object.keys(getState().tasks);
    taskNames().forEach((name) => dispatch(cancelTask(name)));
    await services.deleteAllData();
    taskNames().forEach((name) => dispatch(dismissTask(name)));
    dispatch(showEverything());
    await dispatch(refreshEntitlement());
    dispatch(notify("erase.done"));
    return true;
  });
