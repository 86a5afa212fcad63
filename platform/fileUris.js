/** An address that a picture or video view can load, for a library file or an incoming one. */
export const createUri = (file) => file.uri ?? file;

export function releaseUri() {}

/** Phones load pictures off the interface's thread, so there is nothing to gain. */
export function preloadPicture() {}
