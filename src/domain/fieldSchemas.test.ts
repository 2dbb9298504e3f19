import { getFieldError } from './fieldSchemas';

it.each(['a', 'a'.repeat(80), '🧶'.repeat(80)])('accepts a title of 1 to 80 characters (case %#)', (title) => {
  expect(getFieldError('title', title)).toBeNull();
});

it.each(['a'.repeat(81), '🧶'.repeat(81)])('rejects a title of 81 characters (case %#)', (title) => {
  expect(getFieldError('title', title)).toBe('A title can be up to 80 characters.');
});

it('rejects a blank title', () => {
  expect(getFieldError('title', ' \n')).toBe('Give your project a title.');
});

it('treats a title of zero-width characters as empty', () => {
  expect(getFieldError('title', '\u200B \u200E')).toBe('Give your project a title.');
});
