/** An address that a picture or video view can load, or null if the library's file is gone. */
export const openUri = (files, path) =>
  files.reference(path).then(
    (file) => file.uri,
    () => null
  );

export function closeUri() {}

/** Phones load pictures off the interface's thread, so there is nothing to gain. */
export function preloadPicture() {}
