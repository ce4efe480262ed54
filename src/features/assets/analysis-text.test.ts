import { buildAnalysis, buildIndexValues } from '@tests/builders';

import { describeAgreement, describePreviousAnalysis } from './analysis-text';

test.each([
  [{ direction: 'bullish', modelCount: 3 }, 'All 3 models are bullish'],
  [{ direction: 'bearish', modelCount: 2 }, '2 of 3 models are bearish'],
  [null, 'Models are split'],
])('the agreement %j reads "%s"', (agreement, expected) => {
  expect(describeAgreement(buildAnalysis({ modelsOk: 3, agreement }))).toBe(expected);
});

test('a different previous rating is named', () => {
  const previous = buildIndexValues({ date: '2026-01-07', aiOpinion: 5, rating: 'N' });
  expect(describePreviousAnalysis(buildAnalysis({ previous }))).toBe('Was Neutral on Jan 7');
});

test('an unchanged rating gives the change of the index', () => {
  const previous = buildIndexValues({ date: '2026-01-07', aiOpinion: 40 });
  expect(describePreviousAnalysis(buildAnalysis({ aiOpinion: 55, previous }))).toBe('Up 15 from Jan 7');
});
