const PARTITION_KEY_PATTERN = /^evenpace:(\d+):([^:]+):([^:]+)$/;
const QUARANTINE_PREFIX = 'evenpace:quarantine:';

export const METADATA_KEY = 'evenpace:metadata';

export function formatPartitionKey({ generation, storeName, partitionName }) {
  return `evenpace:${generation}:${storeName}:${partitionName}`;
}

/** Returns the address of each partition key in `keys`, and ignores the other keys. */
export function parsePartitionKeys(keys) {
  return keys
    .map((key) => key.match(PARTITION_KEY_PATTERN))
    .filter(Boolean)
    .map(([, generation, storeName, partitionName]) => ({
      generation: Number(generation),
      storeName,
      partitionName,
    }));
}

export function formatQuarantineKey(partitionKey, now) {
  return `${QUARANTINE_PREFIX}${now.getTime()}:${partitionKey}`;
}

export function isQuarantineKey(key) {
  return key.startsWith(QUARANTINE_PREFIX);
}
