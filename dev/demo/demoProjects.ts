import type { DemoProject } from './demoTypes';
import { FUZZ_PEDAL } from './projects/fuzzPedal';
import { MUGS } from './projects/mugs';
import { SCARF } from './projects/scarf';
import { SIDE_TABLE } from './projects/sideTable';
import { SPITFIRE } from './projects/spitfire';

export const DEMO_PROJECTS: DemoProject[] = [SPITFIRE, SIDE_TABLE, SCARF, MUGS, FUZZ_PEDAL];
