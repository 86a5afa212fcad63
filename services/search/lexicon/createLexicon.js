export function createLexicon(readBytes) {
  return { open: readBytes };
}
