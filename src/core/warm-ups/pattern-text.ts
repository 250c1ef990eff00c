import { MAX_DEGREE, type ScaleDegree } from '../model/warm-up';

const MIN_NOTE_COUNT = 2;
const MAX_NOTE_COUNT = 32;
const MAX_QUOTED_LENGTH = 12;

/** Includes the dashes that phone keyboards and word processors substitute for a hyphen. */
const SEPARATORS = /[\s,\-\u2010-\u2015\u2212]+/;

/** A number with at most one accidental, before or after it. */
const DEGREE_TOKEN = /^(?:[b♭#♯]?\d+|\d+[b♭#♯])$/i;

/** Variation selectors and zero-width characters, which pasted text may contain. */
const INVISIBLE_CHARACTERS = /\ufe0e|\ufe0f|[\u200b-\u200f]/g;

type PatternResult =
  { isValid: true; degrees: ScaleDegree[] } | { isValid: false; message: string };

function parseDegree(token: string): ScaleDegree {
  const degree = Number(token.replace(/\D/g, ''));
  if (/[b♭]/i.test(token)) return { degree, alteration: -1 };
  return { degree, alteration: /[#♯]/.test(token) ? 1 : 0 };
}

function findTokenProblem(token: string): string | null {
  if (!DEGREE_TOKEN.test(token)) return 'isn’t a scale step. Write a number, such as 3, b3 or #4.';
  const { degree } = parseDegree(token);
  if (degree < 1) return 'is too low. The scale starts at 1.';
  if (degree <= MAX_DEGREE) return null;
  return `is too high. Use 1 to ${MAX_DEGREE}, with a space between notes.`;
}

function quoteToken(token: string): string {
  const characters = [...token];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/** Parses scale degrees as a teacher writes them, such as `1 3 5 8` or `1-2-b3-2-1`. */
export function parsePattern(text: string): PatternResult {
  const tokens = text.replace(INVISIBLE_CHARACTERS, '').split(SEPARATORS).filter(Boolean);
  if (tokens.length > MAX_NOTE_COUNT) {
    const message = `A pattern can have up to ${MAX_NOTE_COUNT} notes. This one has ${tokens.length}.`;
    return { isValid: false, message };
  }
  for (const [index, token] of tokens.entries()) {
    const problem = findTokenProblem(token);
    if (problem !== null) {
      return { isValid: false, message: `Note ${index + 1}, ${quoteToken(token)}, ${problem}` };
    }
  }
  if (tokens.length < MIN_NOTE_COUNT) {
    return { isValid: false, message: 'Type at least two notes, such as 1 3 5 3 1.' };
  }
  return { isValid: true, degrees: tokens.map(parseDegree) };
}

const ACCIDENTAL_SIGNS = { [-1]: '♭', 0: '', 1: '♯' };

export function formatPattern(degrees: readonly ScaleDegree[], separator = ' '): string {
  return degrees
    .map(({ degree, alteration }) => ACCIDENTAL_SIGNS[alteration] + degree)
    .join(separator);
}
