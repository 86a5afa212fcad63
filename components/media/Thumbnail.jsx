import { StyleSheet, View } from "react-native";
import StillPicture from "../../platform/StillPicture";
import useFileUri from "../../store/useFileUri";
import themed from "../common/themed";

/** A square picture from the library; without one, its children. */
export default function Thumbnail({ path, size, radius, fit = "cover", children }) {
  const styles = useStyles();
  const uri = useFileUri(path);
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius: radius }]}>
      {path ? uri && <StillPicture uri={uri} fit={fit} /> : children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: colors.chip
    }
  })
);
