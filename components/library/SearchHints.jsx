import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { GUTTER, TOUCH_TARGET } from "../../constants/theme.js";
import { forgetSearches, setQuery } from "../../store/browsing";
import { useRecentSearchesQuery, useSuggestionsQuery } from "../../store/queries";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import useAfterPaint from "../common/useAfterPaint";

const Hints = memo(function Hints({ query }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEmpty = query.trim() === "";
  const { data: recent = [] } = useRecentSearchesQuery();
  const { data: suggestions = [] } = useSuggestionsQuery(query);
  const hints = isEmpty ? recent.map((words) => ({ label: words, query: words })) : suggestions;

  if (!hints.length) {
    return (
      <View style={styles.tip}>
        <Label kind="small" numberOfLines={2}>
          {t("search.tip")}
        </Label>
      </View>
    );
  }
  return (
    <ChipRow>
      {hints.map((hint) => (
        <Chip
          key={hint.query}
          testID={isEmpty ? "recent-search" : "suggestion"}
          icon={isEmpty ? "history" : "tag-outline"}
          label={hint.label}
          onPress={() => dispatch(setQuery(hint.query))}
        />
      ))}
      {isEmpty && (
        <IconButton
          icon="delete-sweep-outline"
          label={t("search.forget")}
          onPress={() => dispatch(forgetSearches())}
        />
      )}
    </ChipRow>
  );
});

/** Tags that complete the word being typed or, for an empty field, recent searches. */
export default function SearchHints() {
  // Results are drawn first.
  return <Hints query={useAfterPaint(useSelector((state) => state.browsing.query))} />;
}

const styles = StyleSheet.create({
  tip: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: GUTTER.list }
});
