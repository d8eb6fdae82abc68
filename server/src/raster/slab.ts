const SLAB_BYTES = 65_536;
const ALIGNMENT_BYTES = 4;

interface ArrayType<TypedArray> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): TypedArray;
}

let slab = new ArrayBuffer(0);
let usedBytes = 0;

/**
 * A zero-filled array that shares its `buffer` with other arrays. A pass needs several small arrays
 * a field, and the garbage collector tracks each ArrayBuffer separately. No byte is handed out twice.
 */
export function allocateArray<TypedArray extends Uint8Array | Int16Array | Int32Array>(
  Type: ArrayType<TypedArray>,
  length: number,
): TypedArray {
  const byteLength =
    Math.ceil((length * Type.BYTES_PER_ELEMENT) / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  if (usedBytes + byteLength > slab.byteLength) {
    slab = new ArrayBuffer(Math.max(byteLength, SLAB_BYTES));
    usedBytes = 0;
  }
  const array = new Type(slab, usedBytes, length);
  usedBytes += byteLength;
  return array;
}
