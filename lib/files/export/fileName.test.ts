import { createFileName } from './fileName';

test.each([
  ['Crête – Château', 'Crête – Château.pdf'],
  ['../A/B: 50% [new]', 'A B 50 new.pdf'],
  ['???', 'Link.pdf'],
])('names the file of "%s" %s', (title, fileName) => {
  expect(createFileName(title, 'pdf')).toBe(fileName);
});
