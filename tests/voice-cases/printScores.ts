import { CASE_SET_NAMES, readCases } from './readCases';
import { scoreCases } from './scoreCases';

for (const setName of CASE_SET_NAMES) {
  console.log(setName);
  for (const [metric, score] of Object.entries(scoreCases(readCases(setName)))) {
    console.log(`  ${metric.padEnd(20)}${score.toFixed(1)}`);
  }
}
