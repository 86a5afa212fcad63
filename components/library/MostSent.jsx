import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme.js";
import { useMostSentQuery } from "../../store/queries";
import Label from "../common/Label";
import TileRow from "../media/TileRow";
import useTileSize from "../media/useTileSize";

export default function MostSent() {
  const { t } = useTranslation();
  const size = useTileSize();
  const { data: items } = useMostSentQuery();
  if (!items?.length) return null;
  const heading = (key) => (
    <Label kind="chip" role="heading" color="softText" style={styles.heading}>
      {t(key)}
    </Label>
  );
  return (
    <View style={styles.section}>
      {heading("search.mostSent")}
      <TileRow items={items} size={size} tileTestID="most-sent-tile" />
      {heading("search.newest")}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingBottom: 8 },
  heading: { paddingHorizontal: GUTTER.list, paddingTop: 4 }
});
