/** Remembers the results for the `size` keys that were computed last. */
export function memoise(size, compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) {
      if (results.size >= size) results.delete(results.keys().next().value);
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}
