import { intlFormat } from "date-fns/intlFormat";
import { useTranslation } from "react-i18next";

export default function useFormatDate() {
  const { language } = useTranslation().i18n;
  return (time) =>
    intlFormat(time, { year: "numeric", month: "long", day: "numeric" }, { locale: language });
}
