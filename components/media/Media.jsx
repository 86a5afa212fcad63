import { Image } from "expo-image";
import InlineVideo from "./InlineVideo";

/** A whole picture, GIF or video, playing if it moves. */
export default function Media({ uri, mediaType, description, style }) {
  if (!uri) return null;
  if (mediaType === "video") return <InlineVideo uri={uri} style={style} />;
  return (
    <Image
      source={uri}
      accessibilityLabel={description}
      contentFit="contain"
      cachePolicy="none"
      style={style}
    />
  );
}
