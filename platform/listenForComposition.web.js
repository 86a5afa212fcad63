/** Reports whether an input method is still composing a word in the field. */
export default function listenForComposition(field, onChange) {
  const listening = new AbortController();
  field.addEventListener("compositionstart", () => onChange(true), { signal: listening.signal });
  field.addEventListener("compositionend", () => onChange(false), { signal: listening.signal });
  return () => listening.abort();
}
