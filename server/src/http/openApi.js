import { readFileSync } from 'node:fs';

import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';

const OPENAPI_URL = new URL('../../openapi.yaml', import.meta.url);
const { paths, components } = parseYaml(readFileSync(OPENAPI_URL, 'utf8'));

/** Each operation of openapi.yaml, with its lower-case `method` and its `path` in Express syntax. */
export const OPERATIONS = Object.entries(paths).flatMap(([pathTemplate, operationsByMethod]) => {
  const path = pathTemplate.replace(/{(\w+)}/g, ':$1');
  return Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, method, path }));
});

const ajv = addFormats(new Ajv({ keywords: ['components'] }));

/**
 * `schema` may refer to the components of openapi.yaml.
 * @returns {(value: unknown) => string | null} Describes the first violation, calling the value `valueName`.
 */
export function createViolationFinder(schema, valueName) {
  const isValid = ajv.compile({ ...schema, components });

  return function findViolation(value) {
    return isValid(value) ? null : ajv.errorsText(isValid.errors, { dataVar: valueName });
  };
}
