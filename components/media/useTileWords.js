import { useTranslation } from "react-i18next";

const wordsByLanguage = new Map();

function translate(t) {
  const group = (key) => t(key, { returnObjects: true, skipInterpolation: true });
  const matched = group("search.matched");
  return {
    type: group("type"),
    send: t("item.send"),
    tagging: t("status.tagging"),
    matched: (field, words) => matched[field].replace("{{words}}", () => words)
  };
}

/** What tiles say to a screen reader, translated once instead of for each tile of each result. */
export default function useTileWords() {
  const { t, i18n } = useTranslation();
  if (!wordsByLanguage.has(i18n.language)) wordsByLanguage.set(i18n.language, translate(t));
  return wordsByLanguage.get(i18n.language);
}
