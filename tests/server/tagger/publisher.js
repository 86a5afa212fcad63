import { once } from "node:events";
import { createServer } from "node:http";

/** A safetensors file of `{ name: numbers }`, in that order. */
export function checkpointOf(tensors) {
  let end = 0;
  const entries = Object.entries(tensors).map(([name, { length }]) => [
    name,
    { dtype: "F32", shape: [length], data_offsets: [end, (end += length * 4)] }
  ]);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(entries)));
  const arrays = [
    BigUint64Array.of(BigInt(header.length)),
    Uint8Array.from(header),
    ...Object.values(tensors).map((numbers) => Float32Array.from(numbers))
  ];
  return Buffer.concat(arrays.map((array) => Buffer.from(array.buffer)));
}

/**
 * Serves `files` by name on loopback, with byte ranges. `interfere(response, body, name)` may take a
 * reply over by returning true.
 */
export async function startPublisher(t, files) {
  const publisher = { requests: 0, bytesSent: 0, interfere: () => false };
  const server = createServer((request, response) => {
    publisher.requests++;
    const name = request.url.slice(1);
    if (!files[name]) return response.writeHead(403).end();
    const [, first, last] = request.headers.range?.match(/(\d+)-(\d+)/) ?? [];
    const body = first ? files[name].subarray(Number(first), Number(last) + 1) : files[name];
    response.statusCode = first ? 206 : 200;
    response.setHeader("content-length", body.length);
    if (publisher.interfere(response, body, name)) return;
    publisher.bytesSent += body.length;
    response.end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  publisher.file = (name, more) => ({
    path: `maker/${name}`,
    url: `http://127.0.0.1:${server.address().port}/${name}`,
    ...more
  });
  return publisher;
}
