/** Bytes that the functions below need. */
export const FORMAT_HEADER_BYTE_COUNT = 12;

const ID3_HEADER_BYTE_COUNT = 10;

/** Matched against the header, decoded as Latin-1. */
const SIGNATURES: readonly [extension: string, pattern: RegExp][] = [
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  ['aiff', /^FORM.{4}AIFF/s],
  ['aifc', /^FORM.{4}AIFC/s],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['m4a', /^.{4}ftyp/s],
  ['caf', /^caff/],
  ['amr', /^#!AMR/],
  ['webm', /^.E\xdf\xa3/s],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
];

/** Length of the ID3v2 tag that starts the file, or 0. MP3, AAC and FLAC files can have one. */
export function getTagByteCount(header: Uint8Array): number {
  if (!String.fromCharCode(...header).startsWith('ID3')) return 0;
  const sizeDigits = header.subarray(6, ID3_HEADER_BYTE_COUNT);
  return ID3_HEADER_BYTE_COUNT + sizeDigits.reduce((size, digit) => size * 128 + digit, 0);
}

/**
 * Returns the extension for the content that `header` starts. iOS's player and the phone's decoder
 * choose a parser by extension, so a file is stored under this one, whatever its name was.
 * MP3 is the default because its first frame can follow any amount of padding.
 */
export function detectExtension(header: Uint8Array): string {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'mp3';
}
