import {
  formatPartitionKey,
  formatQuarantineKey,
  isQuarantineKey,
  METADATA_KEY,
  parsePartitionKeys,
} from './keys';
import { inferGeneration, parseGeneration, serializeMetadata } from './metadata';
import { parsePartition, serializePartition } from './partitionFormat';

/** Maps the partitions of the current generation to keys. Callers run one operation at a time. */
export class PartitionStorage {
  #keyValueStorage;
  #keysAtOpen;
  #generation;
  #isMetadataStored;
  #corruptTextByKey = new Map();

  /** Reads the metadata and writes nothing. `keys` lists every stored key. */
  static async open(keyValueStorage, keys) {
    const metadataText = await keyValueStorage.getItem(METADATA_KEY);
    return new PartitionStorage({ keyValueStorage, keys, storedGeneration: parseGeneration(metadataText) });
  }

  constructor({ keyValueStorage, keys, storedGeneration }) {
    this.#keyValueStorage = keyValueStorage;
    this.#keysAtOpen = keys;
    this.#generation = storedGeneration ?? inferGeneration(keys);
    this.#isMetadataStored = storedGeneration !== null;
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
    const key = this.#formatKey(storeName, partitionName);
    const text = serializePartition(records);
    await this.#ensureMetadata();
    if (this.#corruptTextByKey.has(key)) await this.#quarantinePartition(key);
    try {
      await this.#keyValueStorage.setItem(key, text);
    } catch (error) {
      // iOS may now list the key in memory only, and a retry would not save the list. Writing metadata does.
      this.#isMetadataStored = false;
      throw error;
    }
  }

  /** Lists the partitions that failed validation and are not quarantined yet. */
  listCorruptPartitions() {
    return parsePartitionKeys([...this.#corruptTextByKey.keys()]);
  }

  /** Replaces every partition atomically: the new generation is inactive until the last write. */
  async writeNextGeneration(partitions) {
    await this.#discardUnfinishedGeneration();
    for (const key of this.#corruptTextByKey.keys()) await this.#quarantinePartition(key);

    const generation = this.#generation + 1;
    try {
      for (const { storeName, partitionName, records } of partitions) {
        const key = formatPartitionKey({ generation, storeName, partitionName });
        await this.#keyValueStorage.setItem(key, serializePartition(records));
      }
      await this.#writeMetadata(generation);
    } catch (error) {
      // The partial copy may have filled the device, which would make every later write fail.
      await this.#discardUnfinishedGeneration().catch(console.error);
      throw error;
    }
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

  /** The next write stores the metadata again. */
  async removeMetadata() {
    this.#isMetadataStored = false;
    await this.#removeKeys([METADATA_KEY]);
  }

  #formatKey(storeName, partitionName) {
    return formatPartitionKey({ generation: this.#generation, storeName, partitionName });
  }

  async #discardUnfinishedGeneration() {
    await this.#ensureMetadata();
    await this.removeInactiveGenerations();
  }

  async #quarantinePartition(key) {
    await this.#keyValueStorage.setItem(
      formatQuarantineKey(key, new Date()),
      this.#corruptTextByKey.get(key),
    );
    this.#corruptTextByKey.delete(key);
  }

  async #ensureMetadata() {
    if (!this.#isMetadataStored) await this.#writeMetadata(this.#generation);
  }

  async #writeMetadata(generation) {
    // iOS caches a value whose write failed and can flush it later, so a failure forces a rewrite.
    this.#isMetadataStored = false;
    await this.#keyValueStorage.setItem(METADATA_KEY, serializeMetadata(generation));
    this.#generation = generation;
    this.#isMetadataStored = true;
  }

  async #removeKeys(keys) {
    if (keys.length > 0) await this.#keyValueStorage.multiRemove(keys);
  }
}
