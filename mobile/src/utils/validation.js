import * as yup from 'yup';

import { formatNumber } from './format';
import { LIMITS } from './limits';

/** Accepts a decimal point or a decimal comma. Returns null for empty text, NaN for other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Also accepts thousands separators, as in "1,000", and the "#" of a jersey number. */
export function parseWholeNumber(text) {
  const digits = text.trim().replace(/^#/, '');
  const isGrouped = /^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(digits);
  return parseDecimal(isGrouped ? digits.replace(/\D/g, '') : digits);
}

/** The text that a number field starts with. */
export function toNumberText(value) {
  return String(value ?? '');
}

function createNumberSchema(parseText, { min, max }, message) {
  return yup
    .number()
    .transform((_, input) => parseText(toNumberText(input)))
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

function describeRange({ min, max }, unit) {
  return `Enter ${formatNumber(min)} to ${formatNumber(max)} ${unit}.`;
}

export function createCountSchema(range, unit) {
  const message = describeRange(range, unit);
  return createNumberSchema(parseWholeNumber, range, message)
    .integer('Enter a whole number.')
    .required(message);
}

export function createMeasurementSchema(range, unit) {
  return createNumberSchema(parseDecimal, range, describeRange(range, unit)).nullable();
}

function createTextSchema({ max }) {
  return yup
    .string()
    .trim()
    .max(max, `Use ${formatNumber(max)} characters or fewer.`);
}

export const repsSchema = createCountSchema(LIMITS.reps, 'reps');

export const jerseyNumberSchema = createNumberSchema(
  parseWholeNumber,
  LIMITS.jerseyNumber,
  'Enter 0 to 999.',
)
  .integer('Enter a whole number.')
  .nullable();

export const nameSchema = createTextSchema(LIMITS.nameLength);

export const notesSchema = createTextSchema(LIMITS.notesLength);

export const optionalEmailSchema = yup
  .string()
  .trim()
  .lowercase()
  .matches(/^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/, {
    message: 'Enter an email like name@example.com.',
    excludeEmptyString: true,
  });

export const emailSchema = optionalEmailSchema.required('Enter an email address.');

export function createEndDateSchema(startField) {
  return yup
    .string()
    .test(
      'date-order',
      'Pick a date on or after the start.',
      (endDate, { parent }) => endDate >= parent[startField],
    );
}
