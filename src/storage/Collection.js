import * as v from 'valibot';
import { createStore } from 'zustand';

import { computeDeduplicatedPartitions, flattenPartitions, listPartitionWrites } from './partitions';

/** The records of one store. Memory changes only after storage has accepted the change. */
export class Collection {
  /** A stack of the PartitionWrites that make storage equal to memory again. */
  #repairWrites = [];

  /** The stored partitions that are not in memory yet, oldest first. Each is older than every loaded one. */
  #unloadedNames = [];

  /** How many times a restore or a deletion has replaced every record. */
  replacementCount = 0;

  state = createStore(() => ({ partitions: {}, records: [] }));

  /** @param {{ name: string, schema: object, isExported: boolean, layout: import('./partitions').PartitionLayout }} options */
  constructor({ name, schema, isExported, layout }) {
    this.name = name;
    this.schema = schema;
    this.isExported = isExported;
    this.layout = layout;
  }

  get partitions() {
    return this.state.getState().partitions;
  }

  get records() {
    return this.state.getState().records;
  }

  get isLoaded() {
    return this.#unloadedNames.length === 0;
  }

  /** Whether `record` is newer than every unloaded partition, so that saving it overwrites nothing unread. */
  isInLoadedRange(record) {
    return this.isLoaded || this.layout.getPartitionName(record) > this.#unloadedNames.at(-1);
  }

  /** Empties memory, and marks every stored partition as unloaded. */
  startLoading(partitionStorage) {
    this.#unloadedNames = partitionStorage.listPartitionNames(this.name);
    this.resetPartitions({});
  }

  async loadNewestPartitions(partitionStorage, partitionCount) {
    if (this.isLoaded) return;

    const partitionNames = this.#unloadedNames.slice(-partitionCount);
    const partitions = {
      ...this.partitions,
      ...(await partitionStorage.readPartitions({
        storeName: this.name,
        partitionNames,
        recordSchema: this.schema,
      })),
    };
    this.#unloadedNames = this.#unloadedNames.slice(0, -partitionCount);
    const deduplicatedPartitions = computeDeduplicatedPartitions(partitions);
    this.#repairWrites.push(...Object.entries(deduplicatedPartitions));
    this.#publishPartitions({ ...partitions, ...deduplicatedPartitions });
  }

  async writeChange(partitionStorage, { savedRecords = [], removedIds = [] }) {
    const partitions = { ...this.partitions };
    const writes = listPartitionWrites({
      partitions,
      layout: this.layout,
      savedRecords: this.#validateRecords(savedRecords),
      removedIds,
    });
    if (writes.length === 0) return;

    await this.#repairStorage(partitionStorage);
    try {
      for (const [partitionName, records] of writes) {
        // Pushed first, because on iOS a write that rejects can still take effect.
        this.#repairWrites.push([partitionName, partitions[partitionName] ?? []]);
        await partitionStorage.writePartition({ storeName: this.name, partitionName, records });
        partitions[partitionName] = records;
      }
    } catch (error) {
      // If the rollback fails too, the next change resumes it.
      await this.#repairStorage(partitionStorage).catch(console.error);
      throw error;
    }
    this.resetPartitions(partitions);
  }

  /** Validates `records` and lays them out as this collection's whole content, without storing them. */
  buildPartitions(records) {
    const savedRecords = this.#validateRecords(records);
    return Object.fromEntries(
      listPartitionWrites({ partitions: {}, layout: this.layout, savedRecords, removedIds: [] }),
    );
  }

  /** Sets memory to `partitions`, which must equal what is stored. */
  resetPartitions(partitions) {
    this.#repairWrites = [];
    this.#publishPartitions(partitions);
  }

  async #repairStorage(partitionStorage) {
    while (this.#repairWrites.length > 0) {
      const [partitionName, records] = this.#repairWrites.at(-1);
      await partitionStorage.writePartition({ storeName: this.name, partitionName, records });
      this.#repairWrites.pop();
    }
  }

  #publishPartitions(partitions) {
    this.state.setState({ partitions, records: flattenPartitions(partitions) });
  }

  /** A record that would be quarantined at the next launch is refused now. */
  #validateRecords(records) {
    return records.map((record) => v.parse(this.schema, record));
  }
}
