import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Button from "../../components/common/Button";
import CenteredCard from "../../components/common/CenteredCard";
import IconLine from "../../components/common/IconLine";
import Label from "../../components/common/Label";
import Screen from "../../components/common/Screen";
import { APP_NAME } from "../../constants/appName.js";
import { GUTTER } from "../../constants/theme.js";
import { hasShareSheet } from "../../platform/host";
import { finishIntro } from "../../store/preferences";

export default function Intro() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen hasHeader={false}>
      <CenteredCard>
        <Label kind="title" centered>
          {t("intro.title")}
        </Label>
        <IconLine icon="share-variant-outline">{t("intro.share", { app: APP_NAME })}</IconLine>
        {!hasShareSheet && <IconLine icon="content-paste">{t("intro.paste")}</IconLine>}
        <IconLine icon="magnify">{t("intro.find")}</IconLine>
        <IconLine icon="lock-outline">{t("intro.privacy")}</IconLine>
      </CenteredCard>
      <Button
        testID="start"
        label={t("intro.start")}
        onPress={() => dispatch(finishIntro())}
        style={styles.start}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ start: { margin: GUTTER.list, marginTop: 10 } });
