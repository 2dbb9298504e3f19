import type { DemoProject } from '../demoTypes';
import tableBoards from '../pictures/table-boards.jpg';
import tableDryFit from '../pictures/table-dry-fit.jpg';
import tableGlueUp from '../pictures/table-glue-up.jpg';
import tableGrain from '../pictures/table-grain.jpg';
import tableLegs from '../pictures/table-legs.jpg';
import tableOiled from '../pictures/table-oiled.jpg';
import tableTop from '../pictures/table-top.jpg';

export const SIDE_TABLE: DemoProject = {
  title: 'Walnut side table',
  category: 'Woodwork',
  status: 'active',
  nextSteps: ['Rub back with 400, second coat of oil', 'Wax and add felt pads'],
  sessions: [
    {
      daysAgo: 55,
      startTime: '09:40',
      durationMin: 120,
      notes: 'Planed three walnut boards down to 26 mm.\nLeaving them a week to settle before the glue-up.',
      source: 'manual',
      photos: [{ assetId: tableBoards, caption: 'Best three boards for the top' }],
      materials: [{ name: 'Walnut board', quantity: 3, unit: null }],
      issues: [],
    },
    {
      daysAgo: 47,
      startTime: '10:15',
      durationMin: 75,
      notes: 'Shot the edges and glued up the top.\nThree clamps were only just enough. Buy two more.',
      source: 'manual',
      photos: [{ assetId: tableGlueUp, caption: 'In the clamps overnight' }],
      materials: [{ name: 'Wood glue', quantity: 40, unit: 'ml' }],
      issues: [{ text: 'Middle board sits 1 mm proud', status: 'resolved' }],
    },
    {
      daysAgo: 33,
      startTime: '13:30',
      durationMin: 150,
      notes: 'Cut the 410 mm circle and planed the bevel underneath.\nWalnut smells wonderful off a sharp iron.',
      source: 'manual',
      photos: [{ assetId: tableTop, caption: 'Flat at last' }],
      materials: [{ name: '120 grit paper', quantity: 2, unit: 'sheets' }],
      issues: [{ text: 'Tear-out beside the knot', status: 'resolved' }],
    },
    {
      daysAgo: 20,
      startTime: '09:50',
      durationMin: 165,
      notes: 'Turned three legs, 38 mm tapering to 20.\nBrass ferrules are a good push fit.',
      source: 'manual',
      photos: [{ assetId: tableLegs, caption: 'Three that nearly match' }],
      materials: [
        { name: 'Walnut leg blank', quantity: 3, unit: null },
        { name: 'Brass ferrule', quantity: 3, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 12,
      startTime: '14:00',
      durationMin: 110,
      notes: 'Drilled the mortises at 12° with a guide block.\nNo wobble in the dry fit, so I glued it.',
      source: 'manual',
      photos: [{ assetId: tableDryFit, caption: 'It stands' }],
      materials: [{ name: 'Wood glue', quantity: 15, unit: 'ml' }],
      issues: [],
    },
    {
      daysAgo: 3,
      startTime: '16:20',
      durationMin: 55,
      notes: 'Sanded to 240 and wiped on the first coat.\nWiped off after 20 minutes. Rags are drying outside.',
      source: 'manual',
      photos: [
        { assetId: tableOiled, caption: 'First coat on' },
        { assetId: tableGrain, caption: 'The walnut comes alive under oil' },
      ],
      materials: [
        { name: 'Danish oil', quantity: 60, unit: 'ml' },
        { name: '240 grit paper', quantity: 2, unit: 'sheets' },
      ],
      issues: [{ text: 'Glue spot showing on the back leg', status: 'open' }],
    },
  ],
};
