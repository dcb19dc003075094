import { format, parse, parseISO } from 'date-fns';
import * as yup from 'yup';

import { jerseyNumberSchema, nameSchema, toNumberText } from '../../utils/validation';

const BIRTH_MONTH_FORMATS = ['M/yyyy', 'yyyy/M', 'MMyyyy', 'MMMM/yyyy'];

/** Reads "4/2014", "04-2014", "2014-04" or "April 2014" as "2014-04". Other text gives "invalid". */
export function parseBirthMonth(text) {
  if (!text?.trim()) return null;
  const now = new Date();
  const normalizedText = text
    .trim()
    .replace(/[\s./,-]+/g, '/')
    .replace(/^sept\b/i, 'Sep');
  const dates = BIRTH_MONTH_FORMATS.map((pattern) => parse(normalizedText, pattern, now));
  const date = dates.find((candidate) => candidate.getFullYear() >= 1900 && candidate <= now);
  return date ? format(date, 'yyyy-MM') : 'invalid';
}

export const linkedPlayerIdsSchema = yup
  .array()
  .when('role', { is: 'parent', then: (schema) => schema.min(1, 'Pick at least one player.') });

export const memberSchema = yup.object({
  role: yup.string(),
  displayName: nameSchema.required('Enter a name.'),
  jerseyNumber: jerseyNumberSchema,
  position: nameSchema.nullable(),
  birthMonth: yup
    .string()
    .nullable()
    .transform(parseBirthMonth)
    .matches(/^\d{4}-\d{2}$/, 'Enter a past month and year, like 04/2014.'),
  linkedPlayerIds: linkedPlayerIdsSchema,
});

export function toMemberFormValues(member) {
  return {
    role: member.role,
    displayName: member.displayName ?? '',
    jerseyNumber: toNumberText(member.jerseyNumber),
    position: member.position ?? null,
    throws: member.throws ?? null,
    birthMonth: member.birthMonth ? format(parseISO(member.birthMonth), 'MM/yyyy') : '',
    linkedPlayerIds: member.linkedPlayerIds ?? [],
  };
}
