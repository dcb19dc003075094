import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

import { SERVER_DIRECTORY } from '../paths.cjs';

const { paths, components } = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json')));
const ajv = addFormats(new Ajv({ strict: false }));
const validatorsBySchema = new Map();

/** The operations of openapi.json, each with its `method` and `pathTemplate`. */
export const OPERATIONS = Object.entries(paths).flatMap(([pathTemplate, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method: method.toUpperCase(),
    pathTemplate,
    parameters: [],
    ...operation,
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function assertMatchesSchema(value, schema, description) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components }));
  }
  const validate = validatorsBySchema.get(schema);
  assert(validate(value), `${ajv.errorsText(validate.errors)}: ${description}`);
}

/** Asserts that the document lists the response's status and content type, and allows its body. */
export function assertDocumentedResponse(operation, { status, contentType, text, description }) {
  const documented = operation.responses[status >= 400 ? 'default' : status];
  assert(documented, `undocumented status: ${description}`);
  if (!documented.content) return assert.equal(text, '', `undocumented body: ${description}`);

  const content = documented.content[contentType];
  assert(content, `undocumented content type ${contentType}: ${description}`);
  if (contentType === 'application/json') {
    assertMatchesSchema(JSON.parse(text), content.schema, description);
  }
}
