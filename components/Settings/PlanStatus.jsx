import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import useFormatDate from "../common/useFormatDate";
import Row from "./Row";

export default function PlanStatus() {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { tier, plan, expiresAt } = useSelector((state) => state.entitlement);
  if (tier === "free") return <Row testID="plan-status" label={t("settings.free")} />;
  const detail = t("settings.until", {
    plan: t(`premium.plan.${plan}`),
    date: formatDate(expiresAt)
  });
  return <Row testID="plan-status" label={t("premium.title")} detail={detail} />;
}
