import { randomGguf } from './gguf';

const WIDTH = 32;
const HEADS = 2;
const VECTOR = [WIDTH];
const SQUARE = [WIDTH, WIDTH];

const TOKEN_TYPES = { unknown: 2, control: 3, byte: 6 };
const BYTES = Array.from(
  { length: 256 },
  (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
);
const TOKENS = ['<unk>', '<s>', '</s>', ...BYTES];

const layer = (
  prefix: string,
  names: string[],
  shape: number[],
): Record<string, number[]> =>
  Object.fromEntries(names.map(name => [`${prefix}.${name}.weight`, shape]));

/** One layer of Llama that reads and writes a byte at a time. */
export const languageModel = (): Buffer =>
  randomGguf(
    {
      'general.architecture': 'llama',
      'llama.context_length': 8192,
      'llama.embedding_length': WIDTH,
      'llama.feed_forward_length': WIDTH,
      'llama.block_count': 1,
      'llama.attention.head_count': HEADS,
      'llama.attention.layer_norm_rms_epsilon': { float: 1e-5 },
      'tokenizer.ggml.model': 'llama',
      'tokenizer.ggml.add_space_prefix': false,
      'tokenizer.ggml.tokens': TOKENS,
      'tokenizer.ggml.scores': new Float32Array(TOKENS.length),
      'tokenizer.ggml.token_type': Int32Array.of(
        TOKEN_TYPES.unknown,
        TOKEN_TYPES.control,
        TOKEN_TYPES.control,
        ...BYTES.map(() => TOKEN_TYPES.byte),
      ),
    },
    {
      'token_embd.weight': [WIDTH, TOKENS.length],
      'output_norm.weight': VECTOR,
      ...layer('blk.0', ['attn_norm', 'ffn_norm'], VECTOR),
      ...layer('blk.0', ['attn_q', 'attn_k', 'attn_v', 'attn_output'], SQUARE),
      ...layer('blk.0', ['ffn_gate', 'ffn_up', 'ffn_down'], SQUARE),
    },
  );

const PATCH = 4;
const PATCHES = 8;

/** What lets that model take images, laid out as Gemma 3's is. */
export const visionModel = (): Buffer =>
  randomGguf(
    {
      'general.architecture': 'clip',
      'clip.has_vision_encoder': true,
      'clip.projector_type': 'gemma3',
      'clip.vision.image_size': PATCH * PATCHES,
      'clip.vision.patch_size': PATCH,
      'clip.vision.embedding_length': WIDTH,
      'clip.vision.feed_forward_length': WIDTH,
      'clip.vision.projection_dim': WIDTH,
      'clip.vision.block_count': 1,
      'clip.vision.attention.head_count': HEADS,
      'clip.vision.attention.layer_norm_epsilon': { float: 1e-5 },
      'clip.vision.image_mean': Float32Array.of(0.5, 0.5, 0.5),
      'clip.vision.image_std': Float32Array.of(0.5, 0.5, 0.5),
    },
    {
      'v.patch_embd.weight': [PATCH, PATCH, 3, WIDTH],
      'v.position_embd.weight': [WIDTH, PATCHES ** 2],
      ...layer('v.blk.0', ['ln1', 'ln2'], VECTOR),
      ...layer('v.blk.0', ['attn_q', 'attn_k', 'attn_v', 'attn_out'], SQUARE),
      ...layer('v.blk.0', ['ffn_up', 'ffn_down'], SQUARE),
      'mm.soft_emb_norm.weight': VECTOR,
      'mm.input_projection.weight': SQUARE,
    },
  );
