export const DEVICE_DIRECTION = "ltr";

export const directionProps = (direction, style) => ({ dir: direction, style });

export const TEXT_ALIGN_START = "start";

/** Dialogs are drawn outside the root view, and screen readers read the page's language. */
export function announceLanguage(language, direction) {
  Object.assign(document.documentElement, { lang: language, dir: direction });
}
