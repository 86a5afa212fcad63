import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/common/Button";
import Label from "../../components/common/Label";
import Screen from "../../components/common/Screen";
import ScrollPage from "../../components/common/ScrollPage";
import TitleBar from "../../components/Header/TitleBar";
import PlanStatus from "../../components/Settings/PlanStatus";
import { endSandboxSubscription, selectIsPremium } from "../../store/premium";

/** The sandbox's version of a store's subscription page. */
export default function Subscription() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  return (
    <Screen>
      <TitleBar title={t("settings.manage")} />
      <ScrollPage>
        <PlanStatus />
        <Label kind="small" color="softText">
          {t("premium.sandbox")}
        </Label>
        {isPremium ? (
          <Button
            kind="quiet"
            label={t("premium.end")}
            onPress={() => dispatch(endSandboxSubscription())}
          />
        ) : (
          <Button label={t("settings.upgrade")} onPress={() => router.navigate("/paywall")} />
        )}
      </ScrollPage>
    </Screen>
  );
}
