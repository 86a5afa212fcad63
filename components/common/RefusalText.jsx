import { useTranslation } from "react-i18next";
import Label from "./Label";

export default function RefusalText({ refusal, kind = "small", ...props }) {
  const { t } = useTranslation();
  if (!refusal) return null;
  return (
    <Label role="alert" kind={kind} color="danger" {...props}>
      {t(`refusal.${refusal.code}`, refusal.details)}
    </Label>
  );
}
