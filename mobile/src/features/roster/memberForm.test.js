import { parseBirthMonth } from './memberForm';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 31) }));
afterEach(() => jest.useRealTimers());

test.each([
  '9/2014',
  '09/2014',
  '09-2014',
  '9.2014',
  ' 9 / 2014 ',
  '2014-09',
  '092014',
  'September 2014',
  'sep 2014',
  'Sept. 2014',
])('%j is September 2014', (text) => {
  expect(parseBirthMonth(text)).toBe('2014-09');
});

test.each(['13/2014', '9/14', '2014', '9/12/2014', '6/2026', 'soon'])('%j is invalid', (text) => {
  expect(parseBirthMonth(text)).toBe('invalid');
});

test('empty text is no birth month', () => {
  expect(parseBirthMonth(' ')).toBeNull();
});
