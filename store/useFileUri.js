import { useEffect, useReducer } from "react";
import { useDispatch } from "react-redux";
import { createUri, releaseUri } from "../platform/fileUris";

// Several screens' worth, so that a picture that moves within the grid never blinks.
const MOST_KEPT = 400;
const entries = new Map();

function forgetUnused() {
  for (const [path, { users, opened }] of entries) {
    if (entries.size <= MOST_KEPT) return;
    if (users > 0) continue;
    entries.delete(path);
    opened.then((uri) => uri && releaseUri(uri));
  }
}

const hold =
  (path) =>
  (_dispatch, _getState, { device }) => {
    const entry = entries.get(path) ?? { users: 0 };
    // A file that is gone leaves its place empty.
    entry.opened ??= device.files.reference(path).then(
      (file) => (entry.uri = createUri(file)),
      () => null
    );
    entry.users++;
    // Moves it to the end, which is forgotten last.
    entries.delete(path);
    entries.set(path, entry);
    forgetUnused();
    return entry;
  };

/** The address of a library file, once it is open. */
export default function useFileUri(path) {
  const dispatch = useDispatch();
  const [, redraw] = useReducer((count) => count + 1, 0);
  const uri = entries.get(path)?.uri;

  useEffect(() => {
    if (!path) return undefined;
    const entry = dispatch(hold(path));
    if (!uri) entry.opened.then(redraw);
    return () => entry.users--;
  }, [dispatch, path, uri]);

  return uri;
}
