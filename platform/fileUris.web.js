export const createUri = (file) => URL.createObjectURL(file);

export const releaseUri = (uri) => URL.revokeObjectURL(uri);
