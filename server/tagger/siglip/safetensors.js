import { closeSync, fstatSync, openSync, readSync } from "node:fs";

export const LENGTH_BYTES = 8;

export const headerLength = (start) => Number(start.readBigUInt64LE(0));

/** The header of a file with only the tensors under `prefix`, and where their bytes lie in the whole. */
export function sliceHeader(headerBytes, prefix) {
  const kept = Object.entries(JSON.parse(headerBytes)).filter(([name]) => name.startsWith(prefix));
  const first = Math.min(...kept.map(([, tensor]) => tensor.data_offsets[0]));
  const last = Math.max(...kept.map(([, tensor]) => tensor.data_offsets[1]));
  const moved = kept.map(([name, tensor]) => [
    name,
    { ...tensor, data_offsets: tensor.data_offsets.map((offset) => offset - first) }
  ]);
  const json = Buffer.from(JSON.stringify(Object.fromEntries(moved)));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeBigUInt64LE(BigInt(json.length));
  return {
    header: Buffer.concat([length, json]),
    start: LENGTH_BYTES + headerBytes.length + first,
    length: last - first
  };
}

/** Reads float32 tensors one at a time, so that a checkpoint is never in memory whole. */
export function openSafetensors(path) {
  const file = openSync(path);
  const size = fstatSync(file).size;

  function readBytes(position, length) {
    if (position + length > size) throw new Error(`${path} is damaged. Delete it and start again.`);
    const bytes = Buffer.allocUnsafeSlow(length);
    readSync(file, bytes, 0, length, position);
    return bytes;
  }

  const length = headerLength(readBytes(0, LENGTH_BYTES));
  const tensors = JSON.parse(readBytes(LENGTH_BYTES, length));

  function readFloats(name, first, count) {
    const position = LENGTH_BYTES + length + tensors[name].data_offsets[0] + first * 4;
    return new Float32Array(readBytes(position, count * 4).buffer);
  }

  const sizeOf = (shape) => shape.reduce((product, side) => product * side, 1);
  return {
    read: (name) => readFloats(name, 0, sizeOf(tensors[name].shape)),
    readRow(name, row) {
      const width = sizeOf(tensors[name].shape.slice(1));
      return readFloats(name, row * width, width);
    },
    close: () => closeSync(file)
  };
}
