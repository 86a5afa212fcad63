import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { goBack } from "../../components/common/navigation";
import Screen from "../../components/common/Screen";
import ScrollPage from "../../components/common/ScrollPage";
import TitleBar from "../../components/Header/TitleBar";
import Row from "../../components/Settings/Row";
import { LANGUAGE_NAMES, LANGUAGES } from "../../constants/languages.js";
import { chooseLanguage } from "../../store/preferences";

export default function Language() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chosen = useSelector((state) => state.preferences.chosenLanguage);

  function choose(language) {
    dispatch(chooseLanguage(language));
    goBack();
  }

  return (
    <Screen>
      <TitleBar title={t("settings.language")} />
      <ScrollPage gap={0}>
        {[null, ...LANGUAGES].map((language) => (
          <Row
            key={language}
            role="radio"
            aria-checked={language === chosen}
            label={LANGUAGE_NAMES[language] ?? t("settings.deviceLanguage")}
            icon={language === chosen ? "check" : null}
            onPress={() => choose(language)}
          />
        ))}
      </ScrollPage>
    </Screen>
  );
}
