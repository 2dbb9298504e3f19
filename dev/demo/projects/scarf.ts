import type { DemoProject } from '../demoTypes';
import scarfFirstRepeat from '../pictures/scarf-first-repeat.jpg';
import scarfFirstStripes from '../pictures/scarf-first-stripes.jpg';
import scarfHalfway from '../pictures/scarf-halfway.jpg';
import scarfStitches from '../pictures/scarf-stitches.jpg';
import scarfYarn from '../pictures/scarf-yarn.jpg';

export const SCARF: DemoProject = {
  title: 'Striped scarf for Mum',
  category: 'Knitting',
  status: 'active',
  nextSteps: ['Three more repeats, then cast off', 'Weave in the ends and block'],
  sessions: [
    {
      daysAgo: 44,
      startTime: '20:15',
      durationMin: 30,
      notes: 'Wound all four skeins and worked out the stripes.\nSwatch was stiff on 7 mm, so going up to 8.',
      source: 'manual',
      photos: [{ assetId: scarfYarn, caption: 'Her colours' }],
      materials: [
        { name: 'Chunky merino', quantity: 4, unit: 'skeins' },
        { name: '8 mm needles', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 39,
      startTime: '21:00',
      durationMin: 55,
      notes: 'Long-tail cast on, 18 stitches.\nSlipping the first stitch of each row for a neater edge.',
      source: 'manual',
      photos: [{ assetId: scarfFirstStripes, caption: null }],
      materials: [{ name: 'Rust merino', quantity: 15, unit: 'g' }],
      issues: [],
    },
    {
      daysAgo: 25,
      startTime: '18:40',
      durationMin: 70,
      notes:
        'Finished the first repeat on the train.\nDropped a stitch in the teal and picked it up with a crochet hook.',
      source: 'voice',
      photos: [
        { assetId: scarfStitches, caption: 'Tension is evening out' },
        { assetId: scarfFirstRepeat, caption: 'One full repeat' },
      ],
      materials: [{ name: 'Teal merino', quantity: 15, unit: 'g' }],
      issues: [{ text: 'Dropped stitch in row 17', status: 'resolved' }],
    },
    {
      daysAgo: 8,
      startTime: '20:00',
      durationMin: 100,
      notes: 'Stopped after row 82, six rows into the teal.\nNext row is a knit row.',
      source: 'manual',
      photos: [{ assetId: scarfHalfway, caption: 'About halfway' }],
      materials: [
        { name: 'Oatmeal merino', quantity: 30, unit: 'g' },
        { name: 'Rust merino', quantity: 25, unit: 'g' },
      ],
      issues: [{ text: 'Edges curl, may need a crochet border', status: 'open' }],
    },
  ],
};
