import { detectExtension, getTagByteCount } from './audio-format';

test.each([
  ['wav', 'RIFF\n\0\0\0WAVE'],
  ['aiff', 'FORM\0\0\0\0AIFF'],
  ['flac', 'fLaC'],
  ['ogg', 'OggS'],
  ['m4a', '\0\0\0\x1cftypM4A '],
  ['webm', '\x1aE\xdf\xa3'],
  ['aac', '\xff\xf1'],
  ['mp3', '\xff\xfb'],
  ['mp3', '\0\0\0\0'],
])('detects %s from %j', (expected, header) => {
  expect(detectExtension(Buffer.from(header, 'latin1'))).toBe(expected);
});

test('reads the ID3 tag size in base 128', () => {
  expect(getTagByteCount(Buffer.from('ID3\x03\0\0\0\0\x02\x01TI', 'latin1'))).toBe(267);
});
