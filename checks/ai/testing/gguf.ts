/** Numbers are unsigned integers, unless wrapped as a `float` or in a typed array. */
type Setting =
  | string
  | number
  | boolean
  | { float: number }
  | string[]
  | Int32Array
  | Float32Array;

const TYPES = { u32: 4, i32: 5, f32: 6, bool: 7, text: 8, list: 9 };
const VERSION = 3;
const ALIGNMENT = 32;

const bytesOf = (numbers: ArrayBufferView): Buffer =>
  Buffer.from(numbers.buffer);
const u32 = (value: number): Buffer => bytesOf(Uint32Array.of(value));
const u64 = (value: number): Buffer =>
  bytesOf(BigUint64Array.of(BigInt(value)));
const text = (value: string): Buffer[] => [
  u64(Buffer.byteLength(value)),
  Buffer.from(value),
];

const aligned = (bytes: Buffer): Buffer =>
  Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);

const encoded = (value: Setting): Buffer[] => {
  switch (typeof value) {
    case 'string':
      return [u32(TYPES.text), ...text(value)];
    case 'number':
      return [u32(TYPES.u32), u32(value)];
    case 'boolean':
      return [u32(TYPES.bool), Buffer.of(Number(value))];
  }
  if ('float' in value) {
    return [u32(TYPES.f32), bytesOf(Float32Array.of(value.float))];
  }
  const [type, items] = Array.isArray(value)
    ? [TYPES.text, value.flatMap(text)]
    : [value instanceof Int32Array ? TYPES.i32 : TYPES.f32, [bytesOf(value)]];
  return [u32(TYPES.list), u32(type), u64(value.length), ...items];
};

/** A GGUF file whose tensors, given by their shapes, hold random 32-bit floats. */
export const randomGguf = (
  settings: Record<string, Setting>,
  shapes: Record<string, number[]>,
): Buffer => {
  const head = [
    Buffer.from('GGUF'),
    u32(VERSION),
    u64(Object.keys(shapes).length),
    u64(Object.keys(settings).length),
    ...Object.entries(settings).flatMap(([key, value]) => [
      ...text(key),
      ...encoded(value),
    ]),
  ];
  let data = Buffer.alloc(0);
  for (const [name, shape] of Object.entries(shapes)) {
    head.push(...text(name), u32(shape.length), ...shape.map(u64));
    head.push(u32(0), u64(data.length));
    const weights = Float32Array.from(
      { length: shape.reduce((size, side) => size * side) },
      () => (Math.random() - 0.5) / 10,
    );
    data = Buffer.concat([data, aligned(bytesOf(weights))]);
  }
  return Buffer.concat([aligned(Buffer.concat(head)), data]);
};
