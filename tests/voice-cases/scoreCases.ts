import type { VoiceCase } from './readCases';
import { classifyTranscript, type SpokenMaterial } from '../../src/lib/voice/classifyTranscript';

const TEXT_LISTS = ['work', 'issues', 'nextSteps'] as const;
type TextList = (typeof TEXT_LISTS)[number];

const includesText = (text: string, phrase: string) => text.toLowerCase().includes(phrase.toLowerCase());

const findMaterial = (materials: SpokenMaterial[], name: string) =>
  materials.find((material) => includesText(material.name, name));

/** Returns percentages. A phrase is recalled only if its own list has it and no other list does. */
export function scoreCases(cases: VoiceCase[]) {
  const results = cases.map(({ transcript, expected }) => ({ expected, actual: classifyTranscript(transcript, []) }));

  function getPassRate(getChecks: (result: (typeof results)[number]) => boolean[]): number {
    const checks = results.flatMap(getChecks);
    return (100 * checks.filter((isPassed) => isPassed).length) / checks.length;
  }

  const getRecall = (list: TextList) =>
    getPassRate(({ expected, actual }) =>
      expected[list].map((phrase) => {
        const matchingLists = TEXT_LISTS.filter((name) => actual[name].some((item) => includesText(item, phrase)));
        return matchingLists.length === 1 && matchingLists[0] === list;
      }),
    );
  const getPrecision = (list: TextList) =>
    getPassRate(({ expected, actual }) =>
      actual[list].map((item) => expected[list].some((phrase) => includesText(item, phrase))),
    );
  const workRecall = getRecall('work');
  const issueRecall = getRecall('issues');
  const nextStepRecall = getRecall('nextSteps');
  const materialRecall = getPassRate(({ expected, actual }) =>
    expected.materials.map(({ name }) => findMaterial(actual.materials, name) !== undefined),
  );

  return {
    meanRecall: (workRecall + issueRecall + nextStepRecall + materialRecall) / 4,
    workRecall,
    issueRecall,
    nextStepRecall,
    materialRecall,
    materialPrecision: getPassRate(({ expected, actual }) =>
      actual.materials.map((material) => expected.materials.some(({ name }) => includesText(material.name, name))),
    ),
    issuePrecision: getPrecision('issues'),
    nextStepPrecision: getPrecision('nextSteps'),
    quantityAccuracy: getPassRate(({ expected, actual }) =>
      expected.materials
        .filter(({ quantity }) => quantity !== undefined)
        .map(({ name, quantity }) => findMaterial(actual.materials, name)?.quantity === quantity),
    ),
  };
}
