import { getMaterialTotals } from './materialTotals';
import { buildMaterialUse } from '../../../tests/support/builders';

const buildUse = (sessionId, name, quantity = null, unit = null) =>
  buildMaterialUse({ id: sessionId }, name, { quantity, unit });

it('sums a material across sessions, ignoring the case of its name and unit', () => {
  const uses = [buildUse('a', 'Primer', 0.1, 'ml'), buildUse('b', 'primer', 0.2, 'ML')];

  expect(getMaterialTotals(uses)).toEqual([{ name: 'Primer', sessionCount: 2, amount: '0.3 ml' }]);
});

it.each([
  ['sheet', 'sheets', '3 sheets'],
  ['piece', 'pieces', '3 pieces'],
  ['inch', 'inches', '3 inches'],
])('sums 1 %s and 2 %s as %j', (singularUnit, pluralUnit, expectedAmount) => {
  const uses = [buildUse('a', 'Veneer', 1, singularUnit), buildUse('b', 'Veneer', 2, pluralUnit)];

  expect(getMaterialTotals(uses)[0].amount).toBe(expectedAmount);
});

it('sums different units separately', () => {
  const uses = [buildUse('a', 'Varnish', 4, 'ml'), buildUse('a', 'Varnish', 2, 'coats')];

  expect(getMaterialTotals(uses)).toEqual([{ name: 'Varnish', sessionCount: 1, amount: '4 ml + 2 coats' }]);
});

it('gives no amount if no use has a quantity', () => {
  expect(getMaterialTotals([buildUse('a', 'Glue', null, 'ml')])[0].amount).toBe('');
});
