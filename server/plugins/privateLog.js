// A library's message can quote its input, so an error is logged as its kind and its place only.
function describeError(error) {
  const afterMessage = String(error.stack).replace(error.message, "");
  return { type: error.name, code: error.code, stack: afterMessage.match(/^ {4}at .*:\d+\)?$/gm) };
}

/** Logger options that leave out addresses, URLs, headers and error messages. */
export const privateLogger = (level, stream) => ({
  level,
  stream,
  serializers: { err: describeError, req: ({ method }) => ({ method }) }
});

export function addRequestLog(app) {
  app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
  });
}
