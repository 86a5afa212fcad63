import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

/** Android's picker needs no permission. On iOS, original videos are read from the photo library. */
export async function mayPickMedia() {
  return Platform.OS !== "ios" || (await requestPermissionsAsync()).granted;
}

export async function pickMedia() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    selectionLimit: 0,
    // These three keep the original bytes, so that GIFs move and duplicates are recognised.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: "current",
    shouldDownloadFromNetwork: true
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    file: uri,
    name: fileName,
    isTemporary: true
  }));
}

export async function pickArchive() {
  const { assets } = await getDocumentAsync({ type: "application/zip" });
  return assets && { file: assets[0].uri, isTemporary: true };
}
