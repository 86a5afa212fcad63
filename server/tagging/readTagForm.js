import { finished } from "node:stream";
import { MAX_FRAMES, MAX_LINK_TITLE_LENGTH } from "../../constants/limits.js";
import ApiError from "../ApiError.js";

const MAX_FRAME_MEGABYTES = 2;
export const MAX_FRAME_BYTES = MAX_FRAME_MEGABYTES * 2 ** 20;
const MAX_BODY_BYTES = MAX_FRAMES * MAX_FRAME_BYTES + 2 ** 16;
const FIELDS = ["tier", "maxTags", "linkTitle"];

const LIMITS = {
  files: MAX_FRAMES,
  fileSize: MAX_FRAME_BYTES,
  fields: 16,
  // Room for one character too many, so that the schema refuses a long title instead of a cut one.
  fieldSize: 4 * (MAX_LINK_TITLE_LENGTH + 1),
  parts: 32
};

const bodyTooLarge = () =>
  new ApiError(
    "BODY_TOO_LARGE",
    `The body is too large: send up to ${MAX_FRAMES} frames of ${MAX_FRAME_MEGABYTES} MB.`
  );

function explain(error) {
  if (error instanceof ApiError) return error;
  if (error.code === "FST_FILES_LIMIT") {
    return new ApiError("TOO_MANY_FRAMES", `Send at most ${MAX_FRAMES} frames.`);
  }
  if (error.code === "FST_REQ_FILE_TOO_LARGE") {
    return new ApiError("FRAME_TOO_LARGE", `A frame is larger than ${MAX_FRAME_MEGABYTES} MB.`);
  }
  return new ApiError("INVALID_REQUEST", "The multipart body is malformed or has too many fields.");
}

async function readParts(request) {
  const form = { frames: [] };
  for await (const part of request.parts({ limits: LIMITS })) {
    if ((part.type === "file") !== (part.fieldname === "frames")) {
      throw new ApiError("INVALID_REQUEST", 'Send each frame as a file in a part named "frames".');
    }
    if (part.type === "file") form.frames.push(await part.toBuffer());
    else if (FIELDS.includes(part.fieldname)) form[part.fieldname] = part.value;
  }
  return form;
}

/** The parser sees neither the size of a chunked body, nor a client that left before it began. */
function rejectWhenTooLargeOrGone(stream) {
  let bytes = 0;
  return new Promise((_, reject) => {
    finished(stream, (error) => error && reject(error));
    stream.on("data", ({ length }) => {
      const wasWithinLimit = bytes <= MAX_BODY_BYTES;
      bytes += length;
      if (wasWithinLimit && bytes > MAX_BODY_BYTES) reject(bodyTooLarge());
    });
  });
}

/** Reads the multipart body of `POST /tag` into memory, as `{ frames: [Buffer], ...fields }`. */
export async function readTagForm(request) {
  if (!request.isMultipart()) {
    throw new ApiError("WRONG_CONTENT_TYPE", "Send the request as multipart/form-data.");
  }
  if (Number(request.headers["content-length"]) > MAX_BODY_BYTES) throw bodyTooLarge();
  try {
    return await Promise.race([readParts(request), rejectWhenTooLargeOrGone(request.raw)]);
  } catch (error) {
    throw explain(error);
  }
}
