// A mutation is `{ keys, value }`: it puts `value` at the path `keys` of a request.

import { resolveSchema } from '../../harness/operations/openapi.js';
import { listEdgeValues } from './edgeValues.js';

function listSchemaMutations(unresolvedSchema, keys) {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.oneOf) {
    const variants = schema.oneOf.filter(({ type }) => type !== 'null');
    return variants.flatMap((variant) => listSchemaMutations(variant, keys));
  }
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    ...listEdgeValues(schema, keys.at(-1)).map((value) => ({ keys, value })),
    ...children.flatMap(([key, child]) => listSchemaMutations(child, [...keys, key])),
  ];
}

/** Lists every edge value of every parameter and body field that the operation documents. */
export function listMutations({ parameters, requestBody }) {
  const bodies = Object.values(requestBody?.content ?? {});
  return [
    ...parameters.flatMap(({ name, schema }) => listSchemaMutations(schema, ['params', name])),
    ...bodies.flatMap(({ schema }) => listSchemaMutations(schema, ['body'])),
  ];
}

/** Returns a changed copy of `target`. */
export function applyMutation(target, { keys, value }) {
  if (keys.length === 0) return value;
  const [key, ...childKeys] = keys;
  const child = applyMutation(target?.[key], { keys: childKeys, value });
  return key === 0 ? [child] : { ...target, [key]: child };
}
