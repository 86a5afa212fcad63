export const MEDIA_TYPE_ICONS = {
  image: "image-outline",
  gif: "file-gif-box",
  video: "play",
  link: "link-variant"
};
