/** Remembers results, and starts afresh when it holds `size` of them. */
export function memoise(size, compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      if (results.size >= size) results.clear();
      results.set(key, result);
    }
    return result;
  };
}
