import * as v from 'valibot';

import { parsePartitionKeys } from './keys';
import { assertSupportedSchema, SCHEMA_VERSION } from './schemaVersion';

const FIRST_GENERATION = 1;

// A newer version may store its generation differently, and must still be recognised as newer.
const metadataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.number(),
    generation: v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(FIRST_GENERATION)), null),
  }),
);

export function serializeMetadata(generation) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, generation });
}

/** Returns null if `metadataText` is missing or corrupt. Throws if a newer version wrote it. */
export function parseGeneration(metadataText) {
  const metadata = v.safeParse(metadataSchema, metadataText);
  if (!metadata.success) return null;

  assertSupportedSchema(metadata.output.schemaVersion);
  return metadata.output.generation;
}

/** Of two generations, assumes that the higher is an unfinished restore: a finished one removes the lower. */
export function inferGeneration(keys) {
  const generations = parsePartitionKeys(keys).map((address) => address.generation);
  return generations.length > 0 ? Math.min(...generations) : FIRST_GENERATION;
}
