import { createCopyName, validateDetails } from './details';

const PRESETS = [{ name: 'Café', notes: '' }];

test.each([
  ['   ', 'Give the preset a name.'],
  ['x'.repeat(41), 'Shorten the name to 40 characters or fewer.'],
  [' CAFÉ ', 'You already have a preset called “Café”.'],
  ['Cafe\u0301', 'You already have a preset called “Café”.'],
  [` ${'x'.repeat(40)} `, null],
  ['🎸'.repeat(40), null],
  ['リビング', null],
])('the name "%s" gets the message %j', (name, expectedMessage) => {
  expect(validateDetails({ name, notes: '' }, PRESETS).name).toBe(expectedMessage);
});

test.each([
  [200, null],
  [201, 'Shorten the notes to 200 characters or fewer.'],
])('notes of %d characters get the message %j', (length, expectedMessage) => {
  expect(validateDetails({ name: 'Den', notes: 'x'.repeat(length) }, []).notes).toBe(
    expectedMessage,
  );
});

test.each([
  ['Den', [], 'Den copy'],
  ['Den', ['DEN COPY'], 'Den copy 2'],
  ['Den copy 2', ['Den copy', 'Den copy 2'], 'Den copy 3'],
  ['🎸'.repeat(40), [], `${'🎸'.repeat(35)} copy`],
])('a copy of "%s" beside %j is called "%s"', (name, usedNames, expectedName) => {
  const presets = usedNames.map((usedName) => ({ name: usedName }));

  expect(createCopyName(name, presets)).toBe(expectedName);
});
