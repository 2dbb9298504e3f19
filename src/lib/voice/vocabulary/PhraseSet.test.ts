import { PhraseSet } from './PhraseSet';
import { tokenizeText } from '../tokenize';

it.each([
  ['came|fell off', 'fell off', 2],
  ['ran right? out', 'ran out', 2],
  ['ran right? out', 'ran right out', 3],
  ['brush+', 'brushes', 1],
  ['chip*', 'chipped', 1],
  ['scrap*', 'scraped', 0],
  ['too <adjective>', 'too small', 2],
  ['to go $', 'to go, then', 2],
  ['to go $', 'to go home', 0],
  ['tear-out', 'tear out', 2],
  ['tear-out', 'Tear-out', 1],
  ['wd-40', 'WD-40', 1],
  ['glue, glue stick', 'glue stick', 2],
  ['glue stick', 'glue, stick', 0],
])('matches %j against %j for %d tokens', (source, text, expected) => {
  expect(new PhraseSet(source).getMatchLength(tokenizeText(text), 0)).toBe(expected);
});
