import { expect, it } from 'vitest';
import { countWords, computeReadAloudMinutes } from '../../rules/readingTime';

it('counts words across spaces and line breaks', () => {
  expect(countWords(' Let there\nbe  light. ')).toBe(4);
});

it.each([
  [0, 0],
  [3, 1],
  [650, 5],
])('estimates %i words at %i minutes', (wordCount, expected) => {
  expect(computeReadAloudMinutes([{ text: 'word '.repeat(wordCount) }])).toBe(expected);
});
