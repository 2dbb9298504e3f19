import type { DemoProject } from '../demoTypes';
import spitfireCamouflageDetail from '../pictures/spitfire-camouflage-detail.jpg';
import spitfireCamouflage from '../pictures/spitfire-camouflage.jpg';
import spitfireCockpitPainted from '../pictures/spitfire-cockpit-painted.jpg';
import spitfireCockpitParts from '../pictures/spitfire-cockpit-parts.jpg';
import spitfireDecalsTop from '../pictures/spitfire-decals-top.jpg';
import spitfireDecals from '../pictures/spitfire-decals.jpg';
import spitfireFiller from '../pictures/spitfire-filler.jpg';
import spitfireFuselage from '../pictures/spitfire-fuselage.jpg';
import spitfireGray from '../pictures/spitfire-gray.jpg';
import spitfireMasking from '../pictures/spitfire-masking.jpg';
import spitfireOnWheels from '../pictures/spitfire-on-wheels.jpg';
import spitfirePreshade from '../pictures/spitfire-preshade.jpg';
import spitfirePrimer from '../pictures/spitfire-primer.jpg';
import spitfirePropeller from '../pictures/spitfire-propeller.jpg';
import spitfireSprueDetail from '../pictures/spitfire-sprue-detail.jpg';
import spitfireSprue from '../pictures/spitfire-sprue.jpg';
import spitfireStripes from '../pictures/spitfire-stripes.jpg';
import spitfireWingRoot from '../pictures/spitfire-wing-root.jpg';
import spitfireWingsOn from '../pictures/spitfire-wings-on.jpg';

export const SPITFIRE: DemoProject = {
  title: '1/72 Spitfire',
  category: 'Scale model',
  status: 'active',
  nextSteps: ['Panel wash, then the matt coat', 'Rig the aerial wire', 'Exhaust stains with pastels'],
  sessions: [
    {
      daysAgo: 88,
      startTime: '19:30',
      durationMin: 45,
      notes:
        'Mk IX, straight from the box for once.\nWashed the sprues. Hardly any flash, and the panel lines are crisp.',
      source: 'manual',
      photos: [
        { assetId: spitfireSprue, caption: 'Everything still on the sprue' },
        { assetId: spitfireSprueDetail, caption: null },
      ],
      materials: [{ name: 'Spitfire Mk IX kit', quantity: 1, unit: null }],
      issues: [],
    },
    {
      daysAgo: 84,
      startTime: '20:05',
      durationMin: 70,
      notes: 'Built the cockpit tub and test-fitted the halves.\nRear frame needed a shave before they would close.',
      source: 'manual',
      photos: [{ assetId: spitfireCockpitParts, caption: 'Dry fit before paint' }],
      materials: [{ name: 'Extra thin cement', quantity: null, unit: null }],
      issues: [{ text: 'Control column snapped at the gate', status: 'resolved' }],
    },
    {
      daysAgo: 79,
      startTime: '14:20',
      durationMin: 115,
      notes:
        "Cockpit green, dark wash, belts cut from tape.\nClosed the fuselage. Nobody will ever see any of it, but I know it's there.",
      source: 'manual',
      photos: [
        { assetId: spitfireCockpitPainted, caption: 'Dials picked out with a cocktail stick' },
        { assetId: spitfireFuselage, caption: 'Closed up' },
      ],
      materials: [
        { name: 'Cockpit Green XF-71', quantity: 1, unit: 'ml' },
        { name: 'Extra thin cement', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 72,
      startTime: '19:45',
      durationMin: 80,
      notes: 'Wings and tailplanes on, dihedral checked against the plan.\nPutty along the spine and both wing roots.',
      source: 'manual',
      photos: [
        { assetId: spitfireWingsOn, caption: 'Looks like a Spitfire now' },
        { assetId: spitfireFiller, caption: null },
        { assetId: spitfireWingRoot, caption: 'Left root took two goes' },
      ],
      materials: [
        { name: 'White putty', quantity: null, unit: null },
        { name: 'Extra thin cement', quantity: null, unit: null },
      ],
      issues: [{ text: 'Gap at the left wing root', status: 'resolved' }],
    },
    {
      daysAgo: 66,
      startTime: '21:00',
      durationMin: 35,
      notes: 'Sanding, nothing but sanding. 600 then 1200, wet.\nRescribed the two lines I lost on the cowling.',
      source: 'manual',
      photos: [],
      materials: [{ name: 'Sanding stick', quantity: 2, unit: null }],
      issues: [],
    },
    {
      daysAgo: 41,
      startTime: '10:30',
      durationMin: 95,
      notes:
        'Back after three weeks of overtime.\nMasked the canopy, primed, then pre-shaded the panel lines at 15 psi.',
      source: 'manual',
      photos: [
        { assetId: spitfirePrimer, caption: 'No seams showing' },
        { assetId: spitfirePreshade, caption: 'Wobbly, but it all gets covered' },
      ],
      materials: [
        { name: 'Grey primer', quantity: 4, unit: 'ml' },
        { name: 'Flat Black XF-1', quantity: 1, unit: 'ml' },
        { name: 'Masking tape', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 34,
      startTime: '20:30',
      durationMin: 50,
      notes: 'Ocean Grey on top, thinned 1:1.\nTwo light coats at 18 psi, ten minutes apart.',
      source: 'manual',
      photos: [{ assetId: spitfireGray, caption: 'Pre-shading just shows through' }],
      materials: [{ name: 'Ocean Grey XF-82', quantity: 3, unit: 'ml' }],
      issues: [{ text: 'Dust speck on the right wing', status: 'resolved' }],
    },
    {
      daysAgo: 27,
      startTime: '15:10',
      durationMin: 105,
      notes:
        'Sprayed the green over putty worms and the edges came out just soft enough.\nThe tip kept drying until I added a drop of retarder.',
      source: 'voice',
      photos: [
        { assetId: spitfireCamouflage, caption: 'Camouflage done' },
        { assetId: spitfireCamouflageDetail, caption: null },
      ],
      materials: [
        { name: 'Dark Green XF-81', quantity: 3, unit: 'ml' },
        { name: 'Retarder', quantity: 1, unit: 'drop' },
      ],
      issues: [{ text: 'Airbrush spitting', status: 'resolved' }],
    },
    {
      daysAgo: 18,
      startTime: '19:20',
      durationMin: 90,
      notes:
        'Painted the invasion stripes instead of using the decals.\nAn hour of masking for five minutes of spraying.',
      source: 'manual',
      photos: [{ assetId: spitfireMasking, caption: 'White masked, black on' }],
      materials: [
        { name: 'Flat White XF-2', quantity: 2, unit: 'ml' },
        { name: 'Flat Black XF-1', quantity: 1, unit: 'ml' },
        { name: 'Masking tape', quantity: null, unit: null },
      ],
      issues: [{ text: 'Black crept under the tape on the left wing', status: 'resolved' }],
    },
    {
      daysAgo: 9,
      startTime: '11:00',
      durationMin: 65,
      notes: 'Tape off. Touched up the bleed with a fine brush.\nSky band and yellow leading edges done too.',
      source: 'manual',
      photos: [{ assetId: spitfireStripes, caption: 'Worth all the masking' }],
      materials: [
        { name: 'Ocean Grey XF-82', quantity: null, unit: null },
        { name: 'Masking tape', quantity: null, unit: null },
      ],
      issues: [],
    },
    {
      daysAgo: 4,
      startTime: '20:30',
      durationMin: 50,
      notes: 'Gloss coat all over, then the canopy masks came off.\nPainted the prop while it cured.',
      source: 'manual',
      photos: [{ assetId: spitfirePropeller, caption: 'Yellow tips over a white base' }],
      materials: [{ name: 'Gloss varnish', quantity: 4, unit: 'ml' }],
      issues: [],
    },
    {
      daysAgo: 1,
      startTime: '19:10',
      durationMin: 85,
      notes: 'Decals on, undercarriage glued.\nLeft wheel needs a night to set.',
      source: 'manual',
      photos: [
        { assetId: spitfireDecals, caption: 'Stripes and roundels settled' },
        { assetId: spitfireOnWheels, caption: 'On her own wheels at last' },
        { assetId: spitfireDecalsTop, caption: null },
      ],
      materials: [
        { name: 'Micro Sol', quantity: null, unit: null },
        { name: 'Micro Set', quantity: null, unit: null },
        { name: 'CA glue', quantity: null, unit: null },
      ],
      issues: [{ text: 'Silvering under the left roundel', status: 'open' }],
    },
  ],
};
