import { removePlanPrefix } from './removePlanPrefix';

it.each([
  ['Next time I need to unmask the canopy', 'Unmask the canopy'],
  ['I also need to rig the aerial', 'Rig the aerial'],
  ['Tomorrow I’ll cut the slots', 'Cut the slots'],
  ["I'm going to have to redo the seam", 'Redo the seam'],
  ['Next step: trim the edge', 'Trim the edge'],
  ['The next step is to sand it', 'Sand it'],
  ['Still need to sand the legs', 'Sand the legs'],
])('shortens %j to %j', (text, expected) => {
  expect(removePlanPrefix(text)).toBe(expected);
});

it.each([
  'I should not sand it yet',
  'Still needs a second coat',
  'I’ll need more glue',
  'Going to the shop for glue',
  'I am going to Home Depot',
  'I will still need glue',
  'Should I use oil',
  'Will it fit',
  'Once it is dry I will sand it',
])('keeps %j', (text) => {
  expect(removePlanPrefix(text)).toBe(text);
});
