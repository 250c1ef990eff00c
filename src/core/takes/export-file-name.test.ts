import fc from 'fast-check';

import { getExportFileName } from './export-file-name';

test.each([
  ['Étude', 'Étude.wav'],
  ['🎤 שיר', '🎤 שיר.wav'],
  ['8 Jan 2027, 18:20:05', '8 Jan 2027, 18-20-05.wav'],
  ['Verse 1/2', 'Verse 1-2.wav'],
  ['../../take', 'take.wav'],
  ['<b>Loud</b>', 'b-Loud--b.wav'],
  ['..', 'Take.wav'],
  ['Con', 'Take Con.wav'],
  ['song\u202e3pm', 'song3pm.wav'],
])('%s is exported as %s', (takeName, expected) => {
  expect(getExportFileName(takeName)).toBe(expected);
});

test('any name gives one visible path segment of at most 255 bytes', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom('🎤', '/', '.', '\\', '\0'));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (takeName) => {
      const fileName = getExportFileName(takeName);

      expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*\.wav$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
