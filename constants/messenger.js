/** The app that Quick send opens. app.json lists its scheme and package so that it can be found. */
export const MESSENGER = {
  name: "WhatsApp",
  icon: "whatsapp",
  social: "whatsapp",
  androidPackage: "com.whatsapp",
  textUrl: (text) => `whatsapp://send?text=${encodeURIComponent(text)}`
};
