import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MAX_PAGE_WIDTH, RADIUS } from "../../constants/theme.js";
import Label from "../common/Label";
import themed from "../common/themed";

/**
 * A centred dialog or a bottom sheet. It is open for as long as it is rendered.
 * `isInline` draws it inside its parent instead of in a native modal.
 */
export default function Overlay({
  kind,
  title,
  onDismiss,
  holdsTyping,
  isInline,
  footer,
  children
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isSheet = kind === "sheet";
  return (
    <Modal
      isVisible
      coverScreen={!isInline}
      aria-modal
      role="dialog"
      aria-label={title}
      animationIn={isSheet ? "slideInUp" : "fadeIn"}
      animationInTiming={200}
      backdropOpacity={0.35}
      statusBarTranslucent
      onBackdropPress={holdsTyping ? undefined : onDismiss}
      onBackButtonPress={onDismiss}
      style={styles.screen}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.place, styles[`${kind}Place`], { marginTop: top + 10 }]}
      >
        <View
          style={[styles.panel, styles[kind], isSheet && { paddingBottom: bottom + GUTTER.list }]}
        >
          {isSheet && <View style={styles.handle} />}
          <Label kind="heading" centered>
            {title}
          </Label>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    screen: { margin: 0 },
    place: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
    sheetPlace: { justifyContent: "flex-end" },
    dialogPlace: { justifyContent: "center", paddingHorizontal: GUTTER.list },
    panel: {
      width: "100%",
      flexShrink: 1,
      gap: 14,
      padding: GUTTER.list,
      backgroundColor: colors.card
    },
    sheet: {
      maxWidth: MAX_PAGE_WIDTH,
      paddingTop: 10,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet
    },
    dialog: { maxWidth: 400, paddingTop: 26, borderRadius: RADIUS.dialog },
    handle: {
      alignSelf: "center",
      width: 40,
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.rule
    },
    body: { gap: 12 }
  })
);
