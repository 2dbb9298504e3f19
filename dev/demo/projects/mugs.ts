import type { DemoProject } from '../demoTypes';
import mugsBisque from '../pictures/mugs-bisque.jpg';
import mugsFired from '../pictures/mugs-fired.jpg';
import mugsFirstCoffee from '../pictures/mugs-first-coffee.jpg';
import mugsGlazing from '../pictures/mugs-glazing.jpg';
import mugsHandles from '../pictures/mugs-handles.jpg';
import mugsWheel from '../pictures/mugs-wheel.jpg';

export const MUGS: DemoProject = {
  title: 'Four stoneware mugs',
  category: 'Pottery',
  status: 'archived',
  nextSteps: [],
  sessions: [
    {
      daysAgo: 142,
      startTime: '18:30',
      durationMin: 120,
      notes: 'Threw six at 380 g each and kept the best four.\nSlower wheel for the last pull made all the difference.',
      source: 'manual',
      photos: [{ assetId: mugsWheel, caption: 'Best of the evening' }],
      materials: [{ name: 'Speckled stoneware', quantity: 2.3, unit: 'kg' }],
      issues: [],
    },
    {
      daysAgo: 139,
      startTime: '18:45',
      durationMin: 95,
      notes: 'Trimmed the feet and pulled the handles.\nDrying slowly under plastic.',
      source: 'manual',
      photos: [{ assetId: mugsHandles, caption: 'Leather hard' }],
      materials: [{ name: 'Slip', quantity: null, unit: null }],
      issues: [{ text: 'Hairline crack at one handle join', status: 'resolved' }],
    },
    {
      daysAgo: 125,
      startTime: '18:30',
      durationMin: 80,
      notes: 'All four survived the bisque.\nWaxed the feet, dipped for three seconds, brushed white on the rims.',
      source: 'manual',
      photos: [
        { assetId: mugsBisque, caption: 'Out of the bisque' },
        { assetId: mugsGlazing, caption: 'They all look the same before firing' },
      ],
      materials: [
        { name: 'Cobalt glaze', quantity: null, unit: null },
        { name: 'Honey glaze', quantity: null, unit: null },
        { name: 'Celadon glaze', quantity: null, unit: null },
        { name: 'Wax resist', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 117,
      startTime: '17:50',
      durationMin: 25,
      notes: 'Cone 6, and no runs on the shelf.\nSanded the feet. Each holds about 350 ml.',
      source: 'manual',
      photos: [
        { assetId: mugsFired, caption: 'The full set' },
        { assetId: mugsFirstCoffee, caption: 'First coffee' },
      ],
      materials: [],
      issues: [],
    },
  ],
};
