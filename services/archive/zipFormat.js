// The parts of PKWARE's APPNOTE.TXT that the reader and the writer share.

export const SIGNATURES = {
  local: 0x04034b50,
  directory: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator64: 0x07064b50
};

/** A field with every bit set says that its value is in a Zip64 record. */
export const FULL_16 = 0xffff;
export const FULL_32 = 0xffffffff;
export const ZIP64_EXTRA = 1;

/** Fields of `[width in bytes, value]`, little-endian. */
export function pack(...fields) {
  return Uint8Array.from(
    fields.flatMap(([width, value]) =>
      Array.from({ length: width }, (_, index) => Math.floor(value / 256 ** index) % 256)
    )
  );
}

export function unpack(bytes, offset, width) {
  let value = 0;
  for (let index = width - 1; index >= 0; index--) value = value * 256 + bytes[offset + index];
  return value;
}
