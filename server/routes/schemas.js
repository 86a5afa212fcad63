export const text = { type: "string" };
const textOrNull = { type: ["string", "null"] };

/** An object with these properties, all required unless `required` names fewer. */
export const object = (properties, required = Object.keys(properties)) => ({
  type: "object",
  properties,
  required
});

const tag = object({ label: text, language: text, labelEn: text, confidence: { type: "number" } });

export const tagging = {
  language: textOrNull,
  extractedText: textOrNull,
  tags: { type: "array", items: tag }
};
