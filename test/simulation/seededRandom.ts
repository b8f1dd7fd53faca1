import { createCipheriv, createHash } from 'node:crypto';

/** A reproducible source of randomness: the AES-CTR key stream for `seed`. */
export function createSeededRandom(seed: number) {
  const key = createHash('sha256').update(String(seed)).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  const getBytes = (byteCount: number) => cipher.update(Buffer.alloc(byteCount));
  const getFraction = () => getBytes(4).readUInt32BE() / 2 ** 32;
  /** From 0 to `limit - 1`. */
  const getInteger = (limit: number) => Math.floor(getFraction() * limit);

  return {
    getBytes,
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickElement: <Element>(elements: readonly Element[]) => elements[getInteger(elements.length)],
  };
}
