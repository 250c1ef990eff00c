export type NameResult = { isValid: true; name: string } | { isValid: false; message: string };

/** Whitespace, zero-width characters and direction marks. */
const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

/** Trims a typed name and checks its length in code points, so that an emoji counts once. */
export function parseName(text: string, maxLength: number): NameResult {
  const name = text.trim();
  if (INVISIBLE_TEXT.test(name)) return { isValid: false, message: 'Type a name first.' };
  const length = [...name.normalize('NFC')].length;
  if (length > maxLength) {
    return {
      isValid: false,
      message: `A name can have up to ${maxLength} characters. This one has ${length}.`,
    };
  }
  return { isValid: true, name };
}

/** Removes letter case, accents and surplus spaces; apply to both the name and the query. */
export function normalizeSearchText(text: string): string {
  return (
    text
      // Upper case also unifies ß with ss, and the two forms of sigma.
      .toUpperCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      // Stroked letters have no Unicode decomposition.
      .replaceAll('Ø', 'O')
      .replaceAll('Ł', 'L')
      .replaceAll('Đ', 'D')
      // Phone keyboards insert typographic apostrophes.
      .replace(/[‘’]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
  );
}
