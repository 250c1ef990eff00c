import { createProgressionDraft, duplicateProgression } from './progression';

test.each([
  ['Pop', 'Pop copy'],
  ['🎹'.repeat(40), `${'🎹'.repeat(35)} copy`],
])('a duplicate of %s has a name of at most 40 characters', (name, expected) => {
  const source = { ...createProgressionDraft({ root: 0, mode: 'major' }), name };
  expect(duplicateProgression(source).name).toBe(expected);
});
