import { useTranslation } from "react-i18next";
import Button from "./Button";
import CenteredCard from "./CenteredCard";

export default function LoadFailure({ refusal, onRetry }) {
  const { t } = useTranslation();
  return (
    <CenteredCard message={t(`refusal.${refusal.code}`, refusal.details)}>
      {onRetry && <Button label={t("common.tryAgain")} onPress={() => onRetry()} />}
    </CenteredCard>
  );
}
