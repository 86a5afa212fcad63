export const createUri = (file) => URL.createObjectURL(file);

const RELEASE_DELAY_MS = 1000;

// Revoking waits for another process, so it is kept out of the render that made it possible.
export const releaseUri = (uri) => setTimeout(() => URL.revokeObjectURL(uri), RELEASE_DELAY_MS);
