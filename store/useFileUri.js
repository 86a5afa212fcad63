import { useEffect, useReducer } from "react";
import { useDispatch } from "react-redux";
import { closeUri, openUri, preloadPicture } from "../platform/libraryUris";

// Several screens' worth, so that a picture that moves within the grid never blinks.
const MOST_KEPT = 400;
const entries = new Map();

function forgetUnused() {
  for (const [path, { users, opened }] of entries) {
    if (entries.size <= MOST_KEPT) return;
    if (users > 0) continue;
    entries.delete(path);
    opened.then((uri) => uri && closeUri(uri));
  }
}

const open =
  (path) =>
  (_dispatch, _getState, { device }) => {
    const entry = entries.get(path) ?? { users: 0 };
    entry.opened ??= openUri(device.files, path).then((uri) => (entry.uri = uri));
    // Moves it to the end, which is forgotten last.
    entries.delete(path);
    entries.set(path, entry);
    forgetUnused();
    return entry;
  };

const ahead = {};

/** Loads the thumbnails of items about to be shown, so that their first drawing has them. */
export const openAhead = (items) => async (dispatch) => {
  const paths = items.flatMap((item) => item.thumbPath ?? []);
  const uris = await Promise.all(paths.map((path) => dispatch(open(path)).opened));
  ahead.pictures = uris.filter(Boolean).map(preloadPicture);
};

/** The address of a library file, once it is open. */
export default function useFileUri(path) {
  const dispatch = useDispatch();
  const [, redraw] = useReducer((count) => count + 1, 0);
  const uri = entries.get(path)?.uri;

  useEffect(() => {
    if (!path) return undefined;
    const entry = dispatch(open(path));
    entry.users++;
    if (!uri) entry.opened.then(redraw);
    return () => entry.users--;
  }, [dispatch, path, uri]);

  return uri;
}
