import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import IconButton from "../../components/common/IconButton";
import IconLine from "../../components/common/IconLine";
import Label from "../../components/common/Label";
import { goBack } from "../../components/common/navigation";
import RefusalText from "../../components/common/RefusalText";
import Screen from "../../components/common/Screen";
import ScrollPage from "../../components/common/ScrollPage";
import TitleBar from "../../components/Header/TitleBar";
import SandboxControls from "../../components/Settings/SandboxControls";
import { MAX_TAGS_BY_MODEL_TIER } from "../../constants/limits.js";
import { GUTTER } from "../../constants/theme.js";
import { purchase, restorePurchase } from "../../store/premium";
import { usePlansQuery } from "../../store/queries";

export default function Paywall() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data: plans = [], error } = usePlansQuery();
  const [isBusy, setIsBusy] = useState(false);

  const unlocksBy = (action) => ({
    disabled: isBusy,
    async onPress() {
      setIsBusy(true);
      if (await dispatch(action)) goBack();
      else setIsBusy(false);
    }
  });

  return (
    <Screen>
      <TitleBar title={t("premium.title")} canGoBack={false}>
        <IconButton icon="close" label={t("common.close")} onPress={goBack} />
      </TitleBar>
      <ScrollPage gutter={GUTTER.list} gap={12}>
        <Card>
          <IconLine icon="tag-multiple-outline">
            {t("premium.moreTags", MAX_TAGS_BY_MODEL_TIER)}
          </IconLine>
          <IconLine icon="creation">{t("premium.betterModel")}</IconLine>
          <IconLine icon="refresh">{t("premium.retagAll")}</IconLine>
        </Card>
        <Label kind="chip" color="softText" centered>
          {t("premium.sandbox")}
        </Label>
        <RefusalText refusal={error} />
        {plans.map(({ id, price }) => (
          <Button
            key={id}
            label={`${t(`premium.plan.${id}`)} · ${price}`}
            {...unlocksBy(purchase(id))}
          />
        ))}
        <Button kind="quiet" label={t("premium.restore")} {...unlocksBy(restorePurchase())} />
        <SandboxControls />
      </ScrollPage>
    </Screen>
  );
}
