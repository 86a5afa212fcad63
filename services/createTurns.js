/** Returns `inTurn(work)`, which runs asynchronous work one at a time, in the order asked. */
export default function createTurns() {
  let last = Promise.resolve();
  return function inTurn(work) {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
