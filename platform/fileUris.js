/** An address that a picture or video view can load, for an incoming file. */
export const createUri = (file) => file.uri ?? file;

export function releaseUri() {}
