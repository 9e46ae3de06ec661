// A keycap emoji is an ordinary digit followed by a variation selector or an enclosing key.
const EMOJI_DIGIT = /[0-9](?:\uFE0F|\uFE0E?\u20E3)/g;

// Unicode files a few emoji (U+2139) and invisible fillers (U+3164) under letters.
const VALID = /(?![\p{Extended_Pictographic}\p{Default_Ignorable_Code_Point}])[\p{L}\p{Nd}]/gu;

/** Counts letters and decimal digits. Spaces, punctuation, emoji and fillers count for nothing. */
export const countValidCharacters = text =>
  (text ?? '').normalize('NFC').replace(EMOJI_DIGIT, '').match(VALID)?.length ?? 0;
