import type { DemoProject } from '../demoTypes';
import pedalBoard from '../pictures/pedal-board.jpg';
import pedalEnclosure from '../pictures/pedal-enclosure.jpg';
import pedalFinished from '../pictures/pedal-finished.jpg';
import pedalParts from '../pictures/pedal-parts.jpg';

export const FUZZ_PEDAL: DemoProject = {
  title: 'Germanium fuzz pedal',
  category: 'Electronics',
  status: 'archived',
  nextSteps: [],
  sessions: [
    {
      daysAgo: 178,
      startTime: '20:10',
      durationMin: 40,
      notes: 'Sorted the parts and measured ten transistors.\nPicked a gain of 74 for Q1 and 118 for Q2.',
      source: 'manual',
      photos: [{ assetId: pedalParts, caption: 'The whole circuit' }],
      materials: [
        { name: 'AC128 transistor', quantity: 2, unit: null },
        { name: 'Fuzz PCB', quantity: 1, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 175,
      startTime: '19:30',
      durationMin: 85,
      notes: 'Soldered the board, lowest parts first.\nSilent at first because I had the input and output swapped.',
      source: 'manual',
      photos: [{ assetId: pedalBoard, caption: null }],
      materials: [
        { name: 'Solder', quantity: null, unit: null },
        { name: 'Hook-up wire', quantity: 1, unit: 'm' },
      ],
      issues: [{ text: 'No sound on first power-up', status: 'resolved' }],
    },
    {
      daysAgo: 168,
      startTime: '11:00',
      durationMin: 70,
      notes: 'Drilled the box with a step bit.\nPrimer and two coats of orange straight after.',
      source: 'manual',
      photos: [{ assetId: pedalEnclosure, caption: 'Drilled and deburred' }],
      materials: [
        { name: '1590B enclosure', quantity: 1, unit: null },
        { name: 'Orange spray paint', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 160,
      startTime: '15:20',
      durationMin: 90,
      notes:
        "Painted the sunburst and boxed it up.\nBiased Q2 to 4.5 V. Cleans up beautifully on the guitar's volume knob.",
      source: 'manual',
      photos: [{ assetId: pedalFinished, caption: 'Loud, and orange' }],
      materials: [
        { name: '3PDT footswitch', quantity: 1, unit: null },
        { name: 'Knob', quantity: 2, unit: null },
      ],
      issues: [{ text: 'Hum with the lid off', status: 'resolved' }],
    },
  ],
};
