import { getMaterialTotals } from './materialTotals';
import { buildMaterialUse } from '../../../tests/support/builders';

const buildUse = (sessionId, name, quantity = null, unit = null) =>
  buildMaterialUse({ id: sessionId }, name, { quantity, unit });

it('sums a material across sessions, ignoring the case of its name and unit', () => {
  const uses = [buildUse('a', 'Primer', 0.1, 'ml'), buildUse('b', 'primer', 0.2, 'ML')];

  expect(getMaterialTotals(uses)).toEqual([{ name: 'Primer', sessionCount: 2, amount: '0.3 ml' }]);
});

it('keeps different units apart', () => {
  const uses = [buildUse('a', 'Varnish', 4, 'ml'), buildUse('a', 'Varnish', 2, 'coats')];

  expect(getMaterialTotals(uses)).toEqual([{ name: 'Varnish', sessionCount: 1, amount: '4 ml + 2 coats' }]);
});

it('gives no amount if no use has a quantity', () => {
  expect(getMaterialTotals([buildUse('a', 'Glue', null, 'ml')])[0].amount).toBe('');
});
