/** Covers device storage and backup files. docs/data-formats.md says what raising it requires. */
export const SCHEMA_VERSION = 1;

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion) {
    super(`Unsupported schemaVersion ${schemaVersion}: expected at most ${SCHEMA_VERSION}`);
    this.name = 'UnsupportedSchemaError';
  }
}

export function assertSupportedSchema(schemaVersion) {
  if (schemaVersion > SCHEMA_VERSION) throw new UnsupportedSchemaError(schemaVersion);
}
