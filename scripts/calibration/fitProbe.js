import { chanceOf } from "../../server/tagger/choice/confidence.js";
import { addTo, dot } from "../../server/tagger/vectors.js";

// How far an idea may stray from what holds for all, as variances. Chosen by cross-validation.
const FREEDOM = { bias: 1, vector: 16 };
const PASSES = 6;
const HALVINGS = 14;

/** The pull at which an example's error, once the probe has given way to it, equals that pull. */
function balance({ isTrue, weight }, logitWithout, give) {
  let [low, high] = isTrue ? [0, weight] : [-weight, 0];
  for (let step = 0; step < HALVINGS; step++) {
    const pull = (low + high) / 2;
    if (weight * (isTrue - chanceOf(logitWithout + give * pull)) > pull) low = pull;
    else high = pull;
  }
  return (low + high) / 2;
}

/**
 * One idea's `{ bias, vector }`, from `{ picture, offset, isTrue, weight }`: ridge logistic regression
 * on top of each example's `offset`. Dual coordinate ascent suits vectors this long.
 */
export function fitProbe(examples) {
  const probe = { bias: 0, vector: new Float32Array(examples[0].picture.length) };
  const pulls = examples.map(() => 0);
  const gives = examples.map(
    ({ picture }) => FREEDOM.bias + FREEDOM.vector * dot(picture, picture)
  );
  for (let pass = 0; pass < PASSES; pass++) {
    examples.forEach((example, at) => {
      const logit = example.offset + probe.bias + dot(probe.vector, example.picture);
      const change = balance(example, logit - gives[at] * pulls[at], gives[at]) - pulls[at];
      pulls[at] += change;
      probe.bias += FREEDOM.bias * change;
      addTo(probe.vector, example.picture, FREEDOM.vector * change);
    });
  }
  return probe;
}
