import StillPicture from "../../platform/StillPicture";
import useFileUri from "../../store/useFileUri";

/** The style of the view that holds a thumbnail. Its hairline gives a white picture an edge. */
export const thumbnailFrame = (colors, size, radius) => ({
  width: size,
  height: size,
  alignItems: "center",
  justifyContent: "center",
  overflow: "hidden",
  borderWidth: 1,
  borderColor: colors.rule,
  borderRadius: radius,
  backgroundColor: colors.chip
});

/** A picture from the library that fills its frame; without one, its children. */
export default function Thumbnail({ path, fit = "cover", children }) {
  const uri = useFileUri(path);
  return path ? uri && <StillPicture uri={uri} fit={fit} /> : children;
}
