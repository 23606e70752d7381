import * as v from 'valibot';

import {
  formatPartitionKey,
  formatQuarantineKey,
  isQuarantineKey,
  METADATA_KEY,
  parsePartitionKeys,
} from './keys';
import { parsePartition, serializePartition } from './partitionFormat';
import { assertSupportedSchema, SCHEMA_VERSION } from './schemaVersion';

const FIRST_GENERATION = 1;

const metadataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ schemaVersion: v.number(), generation: v.number() }),
);

/** A higher generation than the lowest can only be a restore that did not finish. */
function inferGeneration(keys) {
  const generations = parsePartitionKeys(keys).map((address) => address.generation);
  return generations.length > 0 ? Math.min(...generations) : FIRST_GENERATION;
}

/** Maps the partitions of the current generation to keys. Callers run one operation at a time. */
export class PartitionStorage {
  #keyValueStorage;
  #keysAtOpen;
  #generation;
  #isMetadataStored;
  #corruptTextByKey = new Map();

  /** Reads the key list and the metadata. Writes nothing. */
  static async open(keyValueStorage) {
    const [keys, metadataText] = await Promise.all([
      keyValueStorage.getAllKeys(),
      keyValueStorage.getItem(METADATA_KEY),
    ]);
    const metadata = v.safeParse(metadataSchema, metadataText);
    if (metadata.success) assertSupportedSchema(metadata.output.schemaVersion);
    return new PartitionStorage({
      keyValueStorage,
      keys,
      metadata: metadata.success ? metadata.output : null,
    });
  }

  constructor({ keyValueStorage, keys, metadata }) {
    this.#keyValueStorage = keyValueStorage;
    this.#keysAtOpen = keys;
    this.#generation = metadata?.generation ?? inferGeneration(keys);
    this.#isMetadataStored = metadata !== null;
  }

  /** Lists the partitions that existed when the storage was opened, oldest first. */
  listPartitionNames(storeName) {
    const prefix = this.#formatKey(storeName, '');
    return this.#keysAtOpen
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .sort();
  }

  async readPartitions({ storeName, partitionNames, recordSchema }) {
    const keys = partitionNames.map((partitionName) => this.#formatKey(storeName, partitionName));
    const textByKey = new Map(await this.#keyValueStorage.multiGet(keys));
    const partitions = {};
    keys.forEach((key, index) => {
      const text = textByKey.get(key) ?? '';
      const { records, isCorrupt } = parsePartition(text, recordSchema);
      if (isCorrupt) this.#corruptTextByKey.set(key, text);
      partitions[partitionNames[index]] = records;
    });
    return partitions;
  }

  async writePartition({ storeName, partitionName, records }) {
    await this.#prepareForWriting();
    await this.#keyValueStorage.setItem(
      this.#formatKey(storeName, partitionName),
      serializePartition(records),
    );
  }

  /** Lists the partitions that failed validation and are not quarantined yet. */
  listCorruptPartitions() {
    return parsePartitionKeys([...this.#corruptTextByKey.keys()]);
  }

  /** Replaces every partition atomically: the new generation is inactive until the last write. */
  async writeNextGeneration(partitions) {
    await this.#prepareForWriting();
    await this.removeInactiveGenerations();

    const generation = this.#generation + 1;
    for (const { storeName, partitionName, records } of partitions) {
      const key = formatPartitionKey({ generation, storeName, partitionName });
      await this.#keyValueStorage.setItem(key, serializePartition(records));
    }
    await this.#writeMetadata(generation);
  }

  async removeInactiveGenerations() {
    // Without metadata the current generation is only inferred, so nothing is safe to remove.
    if (!this.#isMetadataStored) return;

    const addresses = parsePartitionKeys(await this.#keyValueStorage.getAllKeys());
    await this.#removeKeys(
      addresses.filter((address) => address.generation !== this.#generation).map(formatPartitionKey),
    );
  }

  async listQuarantineKeys() {
    return (await this.#keyValueStorage.getAllKeys()).filter(isQuarantineKey);
  }

  async clearQuarantine() {
    await this.#removeKeys(await this.listQuarantineKeys());
    this.#corruptTextByKey.clear();
  }

  #formatKey(storeName, partitionName) {
    return formatPartitionKey({ generation: this.#generation, storeName, partitionName });
  }

  async #prepareForWriting() {
    if (!this.#isMetadataStored) await this.#writeMetadata(this.#generation);
    for (const [key, text] of this.#corruptTextByKey) {
      await this.#keyValueStorage.setItem(formatQuarantineKey(key, new Date()), text);
      this.#corruptTextByKey.delete(key);
    }
  }

  async #writeMetadata(generation) {
    // iOS caches a value whose write failed and can flush it later, so a failure forces a rewrite.
    this.#isMetadataStored = false;
    await this.#keyValueStorage.setItem(
      METADATA_KEY,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION, generation }),
    );
    this.#generation = generation;
    this.#isMetadataStored = true;
  }

  async #removeKeys(keys) {
    if (keys.length > 0) await this.#keyValueStorage.multiRemove(keys);
  }
}
