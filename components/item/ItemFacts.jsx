import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Label from "../common/Label";
import Touchable from "../common/Touchable";
import useFormatDate from "../common/useFormatDate";
import TagChips from "./TagChips";
import TaggingStatus from "./TaggingStatus";

function Fact({ title, children }) {
  return (
    <View style={styles.fact}>
      <Label kind="chip" role="heading" color="softText">
        {title}
      </Label>
      {children}
    </View>
  );
}

export default function ItemFacts({ item }) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <Card>
      {Boolean(item.linkTitle) && <Label kind="strong">{item.linkTitle}</Label>}
      <Fact title={t("item.tags")}>
        <TagChips item={item} />
        <TaggingStatus item={item} />
      </Fact>
      {Boolean(item.extractedText) && (
        <Fact title={t("item.text")}>
          <Label selectable testID="extracted-text">
            {item.extractedText}
          </Label>
        </Fact>
      )}
      {Boolean(item.sourceUrl) && (
        <Fact title={t("item.source")}>
          <Touchable role="link" onPress={() => Linking.openURL(item.sourceUrl)}>
            <Label kind="strong" color="primary">
              {item.sourceApp}
            </Label>
            <Label kind="caption" color="softText" numberOfLines={2}>
              {item.sourceUrl}
            </Label>
          </Touchable>
        </Fact>
      )}
      {item.collections.length > 0 && (
        <Fact title={t("tabs.collections")}>
          <View style={styles.chips}>
            {item.collections.map(({ id, name }) => (
              <Chip
                key={id}
                icon="folder-outline"
                label={name}
                onPress={() => router.navigate(`/collection/${id}`)}
              />
            ))}
          </View>
        </Fact>
      )}
      <Label kind="caption" color="softText">
        {t("item.savedOn", { date: formatDate(item.createdAt) })}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { gap: 4 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 }
});
