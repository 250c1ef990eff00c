/** File systems allow 255 bytes; the rest is left for the extension and a receiver's " (1)". */
const MAX_STEM_BYTES = 200;

const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

/** Controls, lone surrogates, and the direction overrides that can disguise an extension. */
const INVISIBLE_CHARACTER = /^[\0-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]$/;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

function getUtf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** The take's name as a file name that is valid on iOS, Android, macOS, Linux and Windows. */
export function getExportFileName(takeName: string): string {
  const characters = [...takeName.replace(RESERVED_CHARACTERS, '-')].filter(
    (character) => !INVISIBLE_CHARACTER.test(character),
  );
  while (getUtf8Length(characters.join('')) > MAX_STEM_BYTES) characters.pop();
  const stem = characters.join('').replace(/^[\s.-]+|[\s.-]+$/g, '');
  if (stem === '') return 'Take.wav';
  return WINDOWS_DEVICE_NAME.test(stem) ? `Take ${stem}.wav` : `${stem}.wav`;
}
