const picture = (name, mimeType, extension) => ({ name, mimeType, extension, isVideo: false });
const video = (name, mimeType, extension) => ({ name, mimeType, extension, isVideo: true });

export const FORMATS = {
  jpeg: picture("JPEG", "image/jpeg", "jpg"),
  png: picture("PNG", "image/png", "png"),
  gif: picture("GIF", "image/gif", "gif"),
  webp: picture("WebP", "image/webp", "webp"),
  bmp: picture("BMP", "image/bmp", "bmp"),
  tiff: picture("TIFF", "image/tiff", "tiff"),
  avif: picture("AVIF", "image/avif", "avif"),
  heic: picture("HEIC", "image/heic", "heic"),
  mp4: video("MP4", "video/mp4", "mp4"),
  mov: video("MOV", "video/quicktime", "mov"),
  threeGp: video("3GP", "video/3gpp", "3gp"),
  webm: video("WebM", "video/webm", "webm"),
  mkv: video("Matroska", "video/x-matroska", "mkv")
};

/** Every platform decodes these, so a file of one of them that will not decode is damaged. */
export const UNIVERSAL_FORMATS = [FORMATS.jpeg, FORMATS.png, FORMATS.gif, FORMATS.webp];

export const formatOf = (mimeType) =>
  Object.values(FORMATS).find((format) => format.mimeType === mimeType);
