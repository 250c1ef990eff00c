import { normalizeSearchText, parseName } from './names';

test('trims a valid name', () => {
  expect(parseName('  Warmup ', 60)).toEqual({ isValid: true, name: 'Warmup' });
});

test.each(['', '   ', '\u200b\u00a0'])('rejects the blank name %j', (text) => {
  expect(parseName(text, 60)).toEqual({ isValid: false, message: 'Type a name first.' });
});

test('reports the limit and the actual length of a long name', () => {
  expect(parseName('a'.repeat(61), 60)).toEqual({
    isValid: false,
    message: 'A name can have up to 60 characters. This one has 61.',
  });
});

test.each(['🎤', 'e\u0301'])('counts %s as one character', (character) => {
  expect(parseName(character.repeat(60), 60).isValid).toBe(true);
});

test.each([
  ['ETUDE ', 'Étude'],
  ['grosse  messe', 'Große Messe'],
  ["don't", 'Don’t'],
  ['sovn', 'Søvn'],
])('the query %j equals the name %j after normalization', (query, name) => {
  expect(normalizeSearchText(query)).toBe(normalizeSearchText(name));
});
