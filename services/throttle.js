/** Runs `work` at once, then at most once a period; the last call is never dropped. */
export default function throttle(work, periodMs) {
  let isResting = false;
  let waiting = null;

  return function run(...values) {
    waiting = isResting ? values : null;
    if (isResting) return;
    isResting = true;
    setTimeout(() => {
      isResting = false;
      if (waiting) run(...waiting);
    }, periodMs);
    work(...values);
  };
}
