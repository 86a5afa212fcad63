import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Screen from "../../components/common/Screen";
import ScrollPage from "../../components/common/ScrollPage";
import TitleBar from "../../components/Header/TitleBar";
import TaskStatus from "../../components/save/TaskStatus";
import PlanStatus from "../../components/Settings/PlanStatus";
import RetagAll from "../../components/Settings/RetagAll";
import Row from "../../components/Settings/Row";
import Section from "../../components/Settings/Section";
import { LANGUAGE_NAMES } from "../../constants/languages.js";
import { manageSubscription, selectIsPremium } from "../../store/premium";
import { selectIsRunning } from "../../store/tasks";
import { exportLibrary, importLibrary } from "../../store/wholeLibrary";

const opens = (route) => ({ icon: "chevron-right", onPress: () => router.navigate(route) });

export default function Settings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  const chosenLanguage = useSelector((state) => state.preferences.chosenLanguage);
  const isExporting = useSelector(selectIsRunning("export"));
  const isRestoring = useSelector(selectIsRunning("restore"));
  const isBusy = isExporting || isRestoring;
  return (
    <Screen isTab>
      <TitleBar title={t("tabs.settings")} canGoBack={false} />
      <ScrollPage gap={26}>
        <Section title={t("settings.plan")}>
          <PlanStatus />
          {!isPremium && (
            <Row label={t("settings.upgrade")} color="primary" {...opens("/paywall")} />
          )}
          <Row
            label={t("settings.manage")}
            icon="chevron-right"
            onPress={() => dispatch(manageSubscription())}
          />
          <RetagAll />
        </Section>
        <Section title={t("settings.general")}>
          <Row
            label={t("settings.language")}
            detail={LANGUAGE_NAMES[chosenLanguage] ?? t("settings.deviceLanguage")}
            {...opens("/language")}
          />
        </Section>
        <Section title={t("settings.data")}>
          <Row
            label={t("settings.export")}
            detail={t("settings.exportHint")}
            disabled={isBusy}
            onPress={() => dispatch(exportLibrary())}
          />
          <TaskStatus name="export" label={t("settings.exporting")} />
          <Row
            label={t("settings.import")}
            detail={t("settings.importHint")}
            disabled={isBusy}
            onPress={() => dispatch(importLibrary())}
          />
          <TaskStatus name="restore" label={t("save.saving")} />
          <Row
            label={t("erase.title")}
            color="danger"
            disabled={isBusy}
            {...opens("/delete-data")}
          />
        </Section>
      </ScrollPage>
    </Screen>
  );
}
