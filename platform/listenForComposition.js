/** React Native does not say when a keyboard is composing a word. */
export default function listenForComposition() {}
