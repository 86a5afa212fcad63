/** Reports whether an input method is still composing a word in the field, with its text. */
export default function listenForComposition(field, onChange) {
  const listening = new AbortController();
  field.addEventListener("compositionstart", () => onChange(true, field.value), {
    signal: listening.signal
  });
  field.addEventListener("compositionend", () => onChange(false, field.value), {
    signal: listening.signal
  });
  return () => listening.abort();
}
