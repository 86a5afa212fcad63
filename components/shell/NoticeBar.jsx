import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { RADIUS } from "../../constants/theme.js";
import { dismissNotice } from "../../store/notice";
import Label from "../common/Label";
import themed from "../common/themed";

const ABOVE_BOTTOM_BARS = 68;
const READING_MS = { least: 2500, perLetter: 70 };

export default function NoticeBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const notice = useSelector((state) => state.notice);
  const message = notice && t(notice.key, notice.values);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      testID="notice"
      duration={Math.max(READING_MS.least, message.length * READING_MS.perLetter)}
      onDismiss={() => dispatch(dismissNotice())}
      wrapperStyle={[styles.place, { paddingBottom: bottom + ABOVE_BOTTOM_BARS }]}
      style={styles.bar}
    >
      <Label kind="small" color="page">
        {message}
      </Label>
    </Snackbar>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    place: { paddingHorizontal: 12, pointerEvents: "none" },
    bar: { borderRadius: RADIUS.dialog, backgroundColor: colors.text, pointerEvents: "none" }
  })
);
