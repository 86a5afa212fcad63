/** An address that a picture or video view can load, for a library file or an incoming one. */
export const createUri = (file) => file.uri ?? file;

export function releaseUri() {}
