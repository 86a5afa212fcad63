import { useEffect, useState } from "react";

/** `value`, once the frame that changed it is on screen. React's deferred values can come sooner. */
export default function useAfterPaint(value) {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
