const WRONG_TYPES = [undefined, null, true, 1.5, 'text', [], [null], {}];
const NUMBERS = [0, -1, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 2 ** 63, 1e308, -1e308, 5e-324];
const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', '\r\n', `%_\\'"<`, 'İ⚾🧢', 'a'.repeat(3000)];
const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1970-01-01',
  '2000-01-01',
  '2027-02-30',
  '2099-12-31',
  '9999-12-31',
  '+262142-12-31',
  '-262143-01-01',
];
const TEXTS_BY_FORMAT = {
  date: DATES,
  'date-time': DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:60-23:59`]),
  email: ['a\0@example.com', '"a b"@example.com', `${'a'.repeat(300)}@example.com`],
  uuid: ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
};
/** For the strings whose format the document gives in words only. */
const TEXTS_BY_FIELD_NAME = {
  birthMonth: DATES.map((date) => date.slice(0, -'-01'.length)),
  cursor: ['0', '-1', '9223372036854775807', '9223372036854775808', '-9223372036854775808'],
  timeZone: ['Etc/Unknown', 'Pacific/Kiritimati', 'Etc/GMT+12', '+05:00'],
};

function listBoundaryValues({ minimum, maximum, maxLength }) {
  return [
    ...(minimum === undefined ? [] : [minimum - 1, minimum]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ['🧢'.repeat(maxLength), 'a'.repeat(maxLength + 1)]),
  ];
}

/** Returns values of the wrong type for `schema`, and values at and past the edges of its type. */
export function listEdgeValues(schema, fieldName) {
  const types = [schema.type].flat();
  return [
    ...WRONG_TYPES,
    ...listBoundaryValues(schema),
    ...(schema.enum ?? []),
    ...(types.includes('integer') || types.includes('number') ? NUMBERS : []),
    ...(types.includes('string') ? TEXTS : []),
    ...(TEXTS_BY_FORMAT[schema.format] ?? []),
    ...(TEXTS_BY_FIELD_NAME[fieldName] ?? []),
  ];
}
