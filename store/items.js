import { attempt, notify, submit } from "./notice";
import { selectLanguage } from "./preferences";

export const addTag = (itemId, label) => (dispatch, getState) =>
  dispatch(submit(({ library }) => library.addTag(itemId, label, selectLanguage(getState()))));

export const removeTag = (itemId, tagId) =>
  attempt(({ library }) => library.removeTag(itemId, tagId));

export const retag = (ids) =>
  attempt(async ({ tagQueue }, dispatch) => {
    await tagQueue.retag(ids);
    dispatch(notify("item.retagging"));
  });

export const retagFailed = () =>
  attempt(async ({ library }, dispatch) => dispatch(retag(await library.failedItemIds())));

export const retagAll = () =>
  attempt(async ({ tagQueue }, dispatch) => {
    await tagQueue.retagAll();
    dispatch(notify("item.retagging"));
  });

export const deleteItems = (ids) =>
  attempt(async ({ library }, dispatch) => {
    await library.deleteItems(ids);
    dispatch(notify("item.deleted"));
  });
