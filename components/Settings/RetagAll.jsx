import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { retagAll } from "../../store/items";
import { selectIsPremium } from "../../store/premium";
import { useCountsQuery, useWaitingForTagsQuery } from "../../store/queries";
import Progress from "../common/Progress";
import Row from "./Row";

export default function RetagAll() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  const total = useCountsQuery({}).data?.total ?? 0;
  const waiting = useWaitingForTagsQuery().data ?? 0;
  const locked = {
    icon: "lock-outline",
    detail: t("settings.premiumOnly"),
    onPress: () => router.navigate("/paywall")
  };
  return (
    <>
      <Row
        label={t("settings.retagAll")}
        {...(isPremium ? { onPress: () => dispatch(retagAll()) } : locked)}
      />
      {waiting > 0 && (
        <Progress label={t("status.tagging")} done={Math.max(0, total - waiting)} total={total} />
      )}
    </>
  );
}
