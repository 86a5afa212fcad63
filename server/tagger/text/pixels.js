// A picture is { data, width, height }, with three bytes a pixel; a plane has one.
// A box is { x, y, width, height, angle }: its centre, its size and the slope of its text in radians.

/** The box's content, turned level and resampled to the given size. The frame's edge repeats. */
export function cutOut(frame, box, width, height) {
  const data = new Uint8Array(width * height * 3);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Several samples a pixel when shrinking, or thin strokes would drop out.
  const samples = Math.max(1, Math.min(3, Math.round(box.height / height + 0.2)));
  const [stepX, stepY] = [box.width / width / samples, box.height / height / samples];
  const { data: source, width: columns, height: rows } = frame;
  const sums = new Float32Array(width * 3);
  for (let row = 0; row < height * samples; row++) {
    const down = (row + 0.5) * stepY - box.height / 2;
    for (let column = 0; column < width * samples; column++) {
      const along = (column + 0.5) * stepX - box.width / 2;
      const x = clamp(box.x + along * cos - down * sin - 0.5, 0, columns - 1);
      const y = clamp(box.y + along * sin + down * cos - 0.5, 0, rows - 1);
      const right = x % 1;
      const lower = y % 1;
      const above = (Math.floor(y) * columns + Math.floor(x)) * 3;
      const below = lower > 0 ? above + columns * 3 : above;
      const next = right > 0 ? 3 : 0;
      const target = Math.floor(column / samples) * 3;
      for (let c = 0; c < 3; c++) {
        const top = source[above + c] * (1 - right) + source[above + next + c] * right;
        const bottom = source[below + c] * (1 - right) + source[below + next + c] * right;
        sums[target + c] += top * (1 - lower) + bottom * lower;
      }
    }
    if ((row + 1) % samples > 0) continue;
    const start = Math.floor(row / samples) * width * 3;
    for (let i = 0; i < sums.length; i++) data[start + i] = sums[i] / samples ** 2 + 0.5;
    sums.fill(0);
  }
  return { data, width, height };
}

export function resize(frame, width, height) {
  const whole = {
    x: frame.width / 2,
    y: frame.height / 2,
    width: frame.width,
    height: frame.height,
    angle: 0
  };
  return cutOut(frame, whole, width, height);
}

/** A plane of `valueOf(red, green, blue)`, limited to 0–255. */
export function toPlane({ data, width, height }, valueOf) {
  const values = new Uint8ClampedArray(width * height);
  for (let i = 0; i < values.length; i++) {
    values[i] = valueOf(data[i * 3], data[i * 3 + 1], data[i * 3 + 2]);
  }
  return { data: values, width, height };
}

export const lightness = (red, green, blue) => 0.299 * red + 0.587 * green + 0.114 * blue;
export const darkness = (red, green, blue) => 255 - lightness(red, green, blue);

export const clamp = (value, least, most) => (value < least ? least : value > most ? most : value);

export const aspectOf = ({ width, height }) => width / height;

/** The upright rectangle that holds a box, in whole pixels inside the frame. */
export function boundsOf(box, frame) {
  const [cos, sin] = [Math.abs(Math.cos(box.angle)), Math.abs(Math.sin(box.angle))];
  const reachX = (box.width * cos + box.height * sin) / 2;
  const reachY = (box.width * sin + box.height * cos) / 2;
  const left = clamp(Math.floor(box.x - reachX), 0, frame.width - 1);
  const top = clamp(Math.floor(box.y - reachY), 0, frame.height - 1);
  const right = clamp(Math.ceil(box.x + reachX), left + 1, frame.width);
  const bottom = clamp(Math.ceil(box.y + reachY), top + 1, frame.height);
  return { left, top, width: right - left, height: bottom - top };
}
