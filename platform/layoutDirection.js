import { I18nManager } from "react-native";

export const DEVICE_DIRECTION = I18nManager.isRTL ? "rtl" : "ltr";

/** Props for a view. Yoga lays out everything under it in that direction, with no restart. */
export const directionProps = (direction, style) => ({ style: [style, { direction }] });

// React Native reads "left" as the side where lines start.
export const TEXT_ALIGN_START = "left";

export function announceLanguage() {}
