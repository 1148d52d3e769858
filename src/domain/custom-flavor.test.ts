import { customFlavorInputSchema } from './custom-flavor';

const INPUT = { name: 'Garden Mint', brand: '', category: 'syrup', tags: [], photos: [] };
const PHOTO = { fileName: 'a.jpg', base64: null };

test.each([
  ['a name of 80 characters', { name: 'n'.repeat(80) }, true],
  ['a name of 81 characters', { name: 'n'.repeat(81) }, false],
  ['a blank name', { name: '  ' }, false],
  ['a brand of 60 characters', { brand: 'b'.repeat(60) }, true],
  ['a brand of 61 characters', { brand: 'b'.repeat(61) }, false],
  ['10 tags', { tags: [...'abcdefghij'] }, true],
  ['11 tags', { tags: [...'abcdefghijk'] }, false],
  ['3 photos', { photos: Array(3).fill(PHOTO) }, true],
  ['4 photos', { photos: Array(4).fill(PHOTO) }, false],
])('the limits decide on %s', (_, fields, expected) => {
  expect(customFlavorInputSchema.safeParse({ ...INPUT, ...fields }).success).toBe(expected);
});
