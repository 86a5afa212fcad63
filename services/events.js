/** Tells the interface and the tag queue what changed in the library, after it is committed. */
export function createEvents() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
