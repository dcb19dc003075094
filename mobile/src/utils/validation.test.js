import { emailSchema, jerseyNumberSchema, parseDecimal, repsSchema } from './validation';

test.each([
  ['7.25', 7.25],
  ['7,25', 7.25],
  [' 85 ', 85],
  [',5', 0.5],
  ['85.', 85],
  ['', null],
  ['1e2', NaN],
  ['-3', NaN],
  ['7.2.5', NaN],
])('parseDecimal reads %j as %p', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['1', 1],
  ['025', 25],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
])('%j is %i reps', (text, expectedReps) => {
  expect(repsSchema.validateSync(text)).toBe(expectedReps);
});

test.each(['', '0', '1001', 'ten'])('%j reps get the range message', (text) => {
  expect(() => repsSchema.validateSync(text)).toThrow('Enter 1 to 1,000 reps.');
});

test('a fraction of a rep is refused', () => {
  expect(() => repsSchema.validateSync('2,5')).toThrow('Enter a whole number.');
});

test.each([
  ['#12', 12],
  ['0', 0],
  ['', null],
])('%j is the jersey number %p', (text, expectedNumber) => {
  expect(jerseyNumberSchema.validateSync(text)).toBe(expectedNumber);
});

test('an email is trimmed and lowercased, and keeps its tag', () => {
  expect(emailSchema.validateSync(' Eva+Bo@Example.com ')).toBe('eva+bo@example.com');
});

test.each(['eva', 'eva@example', 'eva@example..com', 'a@example.com, b@example.com'])(
  '%j is not an email',
  (text) => {
    expect(emailSchema.isValidSync(text)).toBe(false);
  },
);
