import { forgetCollection } from "./browsing";
import { attempt, notify, submit } from "./notice";

export const createCollection = (name) => submit(({ library }) => library.collections.create(name));

export const renameCollection = (id, name) =>
  submit(({ library }) => library.collections.rename(id, name));

export const deleteCollection = (id) =>
  attempt(async ({ library }, dispatch) => {
    await library.collections.remove(id);
    dispatch(forgetCollection(id));
  });

export const addToCollection = ({ id, name }, itemIds) =>
  attempt(async ({ library }, dispatch) => {
    await library.collections.addItems(id, itemIds);
    dispatch(notify("item.added", { name }));
  });

export const removeFromCollection = (id, itemIds) =>
  attempt(({ library }) => library.collections.removeItems(id, itemIds));
