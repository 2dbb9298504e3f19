import { removePlanPrefix } from './removePlanPrefix';

it.each([
  ['Next time I need to unmask the canopy', 'Unmask the canopy'],
  ['I also need to rig the aerial', 'Rig the aerial'],
  ['Tomorrow I’ll cut the slots', 'Cut the slots'],
  ["I'm going to have to redo the seam", 'Redo the seam'],
  ['Still need to sand the legs', 'Sand the legs'],
])('shortens %j to %j', (text, expected) => {
  expect(removePlanPrefix(text)).toBe(expected);
});

it.each([
  'I should not sand it yet',
  'Still needs a second coat',
  'I’ll need more glue',
  'Going to the shop for glue',
  'Once it is dry I will sand it',
])('keeps %j', (text) => {
  expect(removePlanPrefix(text)).toBe(text);
});
