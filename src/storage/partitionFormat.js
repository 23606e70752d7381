import * as v from 'valibot';

/** Android writes a value above 2 MB but cannot read it back, and a character takes up to 3 bytes. */
const MAX_PARTITION_LENGTH = 650_000;

/**
 * iOS replaces a value of this length or more atomically. To store a shorter one it first deletes the
 * previous value's file, so an interruption would lose the whole partition.
 */
const MIN_PARTITION_LENGTH = 1025;

const partitionSchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));

export function serializePartition(records) {
  const text = JSON.stringify(records);
  if (text.length > MAX_PARTITION_LENGTH) {
    throw new RangeError(`Partition length ${text.length} exceeds ${MAX_PARTITION_LENGTH} characters`);
  }
  return text.padStart(MIN_PARTITION_LENGTH);
}

/** Returns the valid records in `text`, and whether anything in it was invalid. */
export function parsePartition(text, recordSchema) {
  const partition = v.safeParse(partitionSchema, text);
  if (!partition.success) return { records: [], isCorrupt: true };

  const records = partition.output
    .map((record) => v.safeParse(recordSchema, record))
    .filter((result) => result.success)
    .map((result) => result.output);
  return { records, isCorrupt: records.length < partition.output.length };
}
