import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** A decorative picture that fills its parent. */
export default function StillPicture({ uri, fit }) {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit={fit}
      // A disk cache would keep a copy after the item is deleted.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
