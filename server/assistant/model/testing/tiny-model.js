// A one-layer Llama with random weights, as a GGUF file. It talks nonsense, but a real server runs it.
const WIDTH = 32;
const ALIGNMENT = 32;
const [UINT32, INT32, FLOAT32, STRING, ARRAY] = [4, 5, 6, 8, 9];
const [NORMAL, UNKNOWN, CONTROL, BYTE] = [1, 2, 3, 6];

const bytesOf = (Type, values) => Buffer.from(Type.from(values).buffer);
const uint32 = (value) => bytesOf(Uint32Array, [value]);
const uint64 = (value) => bytesOf(BigUint64Array, [BigInt(value)]);
const string = (text) => Buffer.concat([uint64(Buffer.byteLength(text)), Buffer.from(text)]);

const ENCODERS = {
  [UINT32]: uint32,
  [INT32]: uint32,
  [FLOAT32]: (value) => bytesOf(Float32Array, [value]),
  [STRING]: string,
  [ARRAY]: ([type, values]) => Buffer.concat([uint32(type), uint64(values.length), ...values.map(ENCODERS[type])]),
};

const TOKENS = [
  ['<unk>', UNKNOWN],
  ['<s>', CONTROL],
  ['</s>', CONTROL],
  ...Array.from({ length: 256 }, (_, byte) => [`<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`, BYTE]),
  ['▁', NORMAL],
];

/** The token of an ASCII character. */
const tokenOf = (character) => 3 + character.charCodeAt(0);

const METADATA = {
  'general.architecture': [STRING, 'llama'],
  'llama.context_length': [UINT32, 32_768],
  'llama.embedding_length': [UINT32, WIDTH],
  'llama.feed_forward_length': [UINT32, WIDTH],
  'llama.block_count': [UINT32, 1],
  'llama.attention.head_count': [UINT32, 1],
  'llama.attention.layer_norm_rms_epsilon': [FLOAT32, 1e-5],
  'tokenizer.ggml.model': [STRING, 'llama'],
  'tokenizer.ggml.tokens': [ARRAY, [STRING, TOKENS.map(([text]) => text)]],
  'tokenizer.ggml.scores': [ARRAY, [FLOAT32, TOKENS.map(() => 0)]],
  'tokenizer.ggml.token_type': [ARRAY, [INT32, TOKENS.map(([, type]) => type)]],
};

const MATRICES = ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'];

const TENSORS = [
  ...['token_embd', 'output'].map((name) => [name, [WIDTH, TOKENS.length]]),
  ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => [name, [WIDTH]]),
  ...MATRICES.map((name) => [`blk.0.${name}`, [WIDTH, WIDTH]]),
];

let seed = 1;
const random = () => ((seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5) / 5;

/** Every token's first dimension is the same and large, so the output's first column leans toward some tokens. */
function weightsOf(name, shape, leaning) {
  const weights = Array.from({ length: shape.reduce((size, side) => size * side) }, random);
  if (name.endsWith('norm')) return weights.fill(1);
  if (name === 'token_embd') TOKENS.forEach((_, token) => (weights[token * WIDTH] = 10));
  if (name === 'output')
    [...leaning].reverse().forEach((character, rank) => (weights[tokenOf(character) * WIDTH] = rank + 1));
  return weights;
}

/** `leaning` holds the characters that it prefers, favourite first. */
export function tinyModel(leaning) {
  const parts = [Buffer.from('GGUF'), uint32(3), uint64(TENSORS.length), uint64(Object.keys(METADATA).length)];
  for (const [key, [type, value]] of Object.entries(METADATA))
    parts.push(string(key), uint32(type), ENCODERS[type](value));

  const weights = [];
  for (const [name, shape] of TENSORS) {
    parts.push(
      string(`${name}.weight`),
      uint32(shape.length),
      ...shape.map(uint64),
      uint32(0),
      uint64(weights.length * 4),
    );
    weights.push(...weightsOf(name, shape, leaning));
  }
  const head = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.concat([head], Math.ceil(head.length / ALIGNMENT) * ALIGNMENT),
    bytesOf(Float32Array, weights),
  ]);
}
