import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { SEARCH_DEBOUNCE_MS } from "../../constants/limits.js";
import { RADIUS } from "../../constants/theme.js";
import listenForComposition from "../../platform/listenForComposition";
import { beginSearch, endDebounce, rememberSearch, setQuery, setTyped } from "../../store/browsing";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Input from "../common/Input";
import themed from "../common/themed";

export default function SearchField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const field = useRef(null);
  const text = useSelector((state) => state.browsing.typed);
  const isSearching = useSelector((state) => state.browsing.isSearching);
  const [isComposing, setIsComposing] = useState(false);

  useEffect(
    () =>
      listenForComposition(field.current, (composing, typed) => {
        setIsComposing(composing);
        dispatch(setTyped(typed));
      }),
    [dispatch]
  );

  useEffect(() => {
    const timer = setTimeout(() => dispatch(endDebounce({ isComposing })), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, isComposing, dispatch]);

  function clear() {
    dispatch(setQuery(""));
    field.current.focus();
  }

  return (
    <View style={styles.box}>
      <Icon name="magnify" size={22} color="softText" />
      <Input
        ref={field}
        testID="search-input"
        aria-label={t("search.label")}
        placeholder={t(isSearching ? "search.label" : "search.placeholder")}
        value={text}
        onChangeText={(typed) => dispatch(setTyped(typed))}
        onFocus={() => dispatch(beginSearch())}
        onSubmitEditing={() => dispatch(rememberSearch(text))}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          size={18}
          color="softText"
          label={t("search.clear")}
          onPress={clear}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      paddingStart: 12,
      borderRadius: RADIUS.field,
      backgroundColor: colors.card
    },
    input: { flex: 1, paddingHorizontal: 8 }
  })
);
