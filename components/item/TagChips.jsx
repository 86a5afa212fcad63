import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { RADIUS } from "../../constants/theme.js";
import { searchEverythingFor } from "../../store/browsing";
import { addTag, removeTag } from "../../store/items";
import IconButton from "../common/IconButton";
import Input from "../common/Input";
import Label from "../common/Label";
import { goToLibrary } from "../common/navigation";
import RefusalText from "../common/RefusalText";
import themed from "../common/themed";
import Touchable from "../common/Touchable";

export default function TagChips({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState("");
  const [refusal, setRefusal] = useState(null);

  async function add() {
    if (typed.trim() === "") return;
    const answer = await dispatch(addTag(item.id, typed));
    setRefusal(answer.refusal);
    if (!answer.refusal) setTyped("");
  }

  function searchFor(label) {
    dispatch(searchEverythingFor(label));
    goToLibrary();
  }

  return (
    <>
      <View style={styles.chips}>
        {item.tags.map(({ id, label }) => (
          <View key={id} style={styles.chip}>
            <View style={styles.pill} />
            <Touchable
              testID="tag-chip"
              aria-label={t("search.for", { words: label })}
              onPress={() => searchFor(label)}
              style={styles.words}
            >
              <Label kind="small">{label}</Label>
            </Touchable>
            <IconButton
              icon="close"
              size={16}
              color="primary"
              label={t("item.removeTag", { label })}
              onPress={() => dispatch(removeTag(item.id, id))}
            />
          </View>
        ))}
        <View style={styles.chip}>
          <View style={[styles.pill, styles.emptyPill]} />
          <Input
            aria-label={t("item.addTag")}
            placeholder={t("item.addTag")}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={add}
            blurOnSubmit={false}
            autoCapitalize="none"
            enterKeyHint="done"
            style={styles.input}
          />
          <IconButton
            icon="plus"
            size={18}
            color="primary"
            label={t("common.save")}
            onPress={add}
          />
        </View>
      </View>
      <RefusalText refusal={refusal} />
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
    chip: { flexDirection: "row", alignItems: "center", maxWidth: "100%", isolation: "isolate" },
    // Drawn behind the controls, so that it can be slimmer than their touch targets.
    pill: {
      position: "absolute",
      top: 4,
      bottom: 4,
      start: 0,
      end: 0,
      zIndex: -1,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.keyword
    },
    emptyPill: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.strongRule
    },
    words: { flexShrink: 1, paddingStart: 14, marginEnd: -6 },
    input: { width: 140, flexShrink: 1, paddingStart: 14, fontSize: 14 }
  })
);
