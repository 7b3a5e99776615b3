import { searchWords } from '@office/core/common';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/*
 * A signature is a Bloom filter of the runs of one to five characters in a text. A text that holds
 * a word has all of that word's bits, so a search reads only the few texts whose bits agree.
 *
 * A trigram index would not do: it knows nothing of a word under three characters, which most
 * Chinese words are, and for a common word it reads every match before it can sort them.
 *
 * Signatures are stored, so a change to the hashing needs a new version in `rebuilds.ts`.
 */
const ADDRESS_BITS = 13;
// One kilobyte, which leaves an article's row small enough to be stored in one piece.
const SIGNATURE_BYTES = 2 ** ADDRESS_BITS / 8;
const MOST_PROBES = 48;
const FIRST_IDEOGRAPH = 0x2e80;
const GOLDEN_RATIO = 0x9e3779b1;

// Each step takes the character at that offset into the hash, and gives one bit. Three letters or
// two ideographs are often a whole search, so those runs get three bits.
const LETTER_STEPS = [0, 1, 2, 2, 2, 3, 4];
const IDEOGRAPH_STEPS = [0, 1, 1, 1];

function bitsOf(text: string): Set<number> {
  const bits = new Set<number>();
  for (const word of searchWords(text)) {
    for (let start = 0; start < word.length; start += 1) {
      const steps = word.charCodeAt(start) < FIRST_IDEOGRAPH ? LETTER_STEPS : IDEOGRAPH_STEPS;
      let hash = 0;
      for (const offset of steps) {
        if (start + offset >= word.length) break;
        hash = Math.imul(hash ^ (hash >>> 15) ^ word.charCodeAt(start + offset), GOLDEN_RATIO);
        bits.add(hash >>> (32 - ADDRESS_BITS));
      }
    }
  }
  return bits;
}

export function signatureOf(text: string): Uint8Array<ArrayBuffer> {
  const signature = new Uint8Array(SIGNATURE_BYTES);
  for (const bit of bitsOf(text)) {
    signature[bit >> 3] = (signature[bit >> 3] ?? 0) | (1 << (bit & 7));
  }
  return signature;
}

/** True of every text that holds all the words of a search, and of few others. */
export function mayHoldEveryWord(signature: SQLWrapper, query: string): SQL | undefined {
  // In the order of their hashes, so that the probes of a long search come from all of its words.
  const probes = [...bitsOf(query)].sort((one, other) => one - other).slice(0, MOST_PROBES);
  return and(...probes.map((bit) => sql`get_bit(${signature}, ${bit}) <> 0`));
}
