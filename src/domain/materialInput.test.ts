import { getMaterialInput, parseMaterialInput } from './materialInput';

it('collapses the whitespace in a name and a unit', () => {
  expect(parseMaterialInput({ name: ' Danish\n oil ', quantity: '1,5', unit: ' fl  oz' })).toEqual({
    materialName: 'Danish oil',
    quantity: 1.5,
    unit: 'fl oz',
  });
});

it('parses a blank quantity and unit as null', () => {
  expect(parseMaterialInput({ name: 'Glue', quantity: ' ', unit: ' ' })).toEqual({
    materialName: 'Glue',
    quantity: null,
    unit: null,
  });
});

it.each([{ name: ' ' }, { quantity: 'abc' }, { unit: 'm'.repeat(25) }])('rejects the invalid field %j', (field) => {
  expect(parseMaterialInput({ name: 'Glue', quantity: '1', unit: 'ml', ...field })).toBeNull();
});

it('shows a quantity of zero as "0"', () => {
  expect(getMaterialInput({ materialName: 'Glue', quantity: 0, unit: null }).quantity).toBe('0');
});
