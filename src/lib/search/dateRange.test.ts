import { getDatePresets, selectRangeDay } from './dateRange';

const buildRange = (firstDate, lastDate) => ({ firstDay: Date.parse(firstDate), lastDay: Date.parse(lastDate) });

it.each([
  ['selects one day', null, buildRange('2027-01-05', '2027-01-05')],
  ['extends an earlier day', buildRange('2027-01-02', '2027-01-02'), buildRange('2027-01-02', '2027-01-05')],
  ['extends a later day', buildRange('2027-01-07', '2027-01-07'), buildRange('2027-01-05', '2027-01-07')],
  ['restarts a complete range', buildRange('2027-01-02', '2027-01-07'), buildRange('2027-01-05', '2027-01-05')],
])('a tap on 5 January %s', (_, range, expectedRange) => {
  expect(selectRangeDay(range, Date.parse('2027-01-05'))).toEqual(expectedRange);
});

it('counts today in the presets', () => {
  expect(getDatePresets(Date.parse('2027-01-08T23:30Z'))).toEqual([
    { label: 'Last 7 days', range: buildRange('2027-01-02', '2027-01-08') },
    { label: 'Last 30 days', range: buildRange('2026-12-10', '2027-01-08') },
    { label: 'This year', range: buildRange('2027-01-01', '2027-01-08') },
    { label: 'Last year', range: buildRange('2026-01-01', '2026-12-31') },
  ]);
});
