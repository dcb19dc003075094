import { getMedalColor, splitPodium } from './splitPodium';

test.each([
  [[120, 90, 60, 40], 3],
  [[120, 90, 90, 40], 3],
  [[120, 90, 60, 60], 2],
  [[120, 90, 90, 90], 1],
  [[50, 50, 50, 50], 0],
  [[120, 0, 0], 1],
  [[], 0],
])('the values %j put %i on the podium, and the others in rows', (values, expectedCount) => {
  const entries = values.map((value) => ({ value, rank: values.indexOf(value) + 1 }));

  expect(splitPodium(entries)).toEqual({
    podium: entries.slice(0, expectedCount),
    rows: entries.slice(expectedCount),
  });
});

test('zero earns no medal', () => {
  expect(getMedalColor({ rank: 1, value: 0 })).toBeUndefined();
});
