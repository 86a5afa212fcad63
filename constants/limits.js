const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

export const MAX_FILE_MEGABYTES = 200;
export const MAX_VIDEO_MINUTES = 5;
export const MAX_PICTURE_MEGAPIXELS = 100;

export const MAX_TAG_LENGTH = 40;
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_LINK_TITLE_LENGTH = 300;

export const MAX_QUERY_LENGTH = 200;
export const SEARCH_DEBOUNCE_MS = 150;

export const MAX_FRAMES = 3;
export const FRAME_LONG_EDGE = 1024;
export const FRAME_JPEG_QUALITY = 0.7;
export const MAX_TAGS_BY_MODEL_TIER = { standard: 5, advanced: 25 };

export const SIGN_IN_TIMEOUT_MS = 8 * SECOND;
export const TAG_ATTEMPTS_BEFORE_FAILED = 3;
export const TAG_BACKOFF_MS = [30 * SECOND, 5 * MINUTE, HOUR];

export const ENTITLEMENT_GRACE_MS = 7 * 24 * HOUR;

export const TAG_TIMEOUT_MS = MINUTE;
export const QUOTA_WAIT_MS = { usual: HOUR, longest: 24 * HOUR };

export const MAX_LINK_LENGTH = 4096;
export const MAX_LINK_PAGE_MEGABYTES = 2;
export const MAX_LINK_PICTURE_MEGABYTES = 10;
export const LINK_SILENCE_TIMEOUT_MS = 8 * SECOND;
export const LINK_DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
export const LINK_SAVE_WAIT_MS = 2 * SECOND;
export const LINK_PREVIEW_TRIES = 3;
