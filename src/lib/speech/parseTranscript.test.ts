import { parseTranscript } from './parseTranscript';

it.each([
  ['one coat', 'coat'],
  ['half a can', 'can'],
  ['two coats', 'coats'],
  ['two boxes', 'boxes'],
  ['two grams', 'g'],
  ['two fluid ounces', 'fl oz'],
  ['two tablespoons', 'tbsp'],
])('gives %j the unit %j', async (amountText, expectedUnit) => {
  const { items } = await parseTranscript(`Used ${amountText} of wax.`, 'en-GB', []);

  expect(items.find(({ listName }) => listName === 'materials').unit).toBe(expectedUnit);
});
