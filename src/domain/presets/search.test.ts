import { searchPresets } from './search';

const PRESETS = [
  { name: 'Café Müller', notes: 'Terrace (east)', ampModel: 'SA-250' },
  { name: 'Ann’s den', notes: '', ampModel: 'SA-100' },
];

test.each([
  ['  ', ['Café Müller', 'Ann’s den']],
  ['CAFE muller', ['Café Müller']],
  ['térrace', ['Café Müller']],
  ['(east', ['Café Müller']],
  ['sa-100', ['Ann’s den']],
  ["ann's", ['Ann’s den']],
  ['den 250', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchPresets(PRESETS, query).map(({ name }) => name)).toEqual(expectedNames);
});
