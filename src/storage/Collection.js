import * as v from 'valibot';
import { createStore } from 'zustand';

import { computeChangedPartitions, computeDeduplicatedPartitions, flattenPartitions } from './partitions';

/** The records of one store. Memory changes only after storage has accepted the change. */
export class Collection {
  /** Partitions whose stored content may differ from memory. The next write repairs them. */
  #dirtyNames = new Set();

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

  async loadPartitions(partitionStorage, partitionNames) {
    if (partitionNames.length === 0) return;

    const partitions = {
      ...this.partitions,
      ...(await partitionStorage.readPartitions({
        storeName: this.name,
        partitionNames,
        recordSchema: this.schema,
      })),
    };
    const deduplicatedPartitions = computeDeduplicatedPartitions(partitions);
    Object.keys(deduplicatedPartitions).forEach((name) => this.#dirtyNames.add(name));
    this.#publishPartitions({ ...partitions, ...deduplicatedPartitions });
  }

  async writeChange(partitionStorage, { savedRecords = [], removedIds = [] }) {
    const changedPartitions = computeChangedPartitions({
      partitions: this.partitions,
      layout: this.layout,
      savedRecords: this.#validateRecords(savedRecords),
      removedIds,
    });
    const partitions = { ...this.partitions, ...changedPartitions };

    this.#dirtyNames = new Set([...Object.keys(changedPartitions), ...this.#dirtyNames]);
    for (const partitionName of this.#dirtyNames) {
      const records = partitions[partitionName] ?? [];
      await partitionStorage.writePartition({ storeName: this.name, partitionName, records });
    }
    this.resetPartitions(partitions);
  }

  /** Validates `records` and lays them out as this collection's whole content, without storing them. */
  buildPartitions(records) {
    const savedRecords = this.#validateRecords(records);
    return computeChangedPartitions({ partitions: {}, layout: this.layout, savedRecords, removedIds: [] });
  }

  /** Sets memory to `partitions`, which must equal what is stored. */
  resetPartitions(partitions) {
    this.#dirtyNames.clear();
    this.#publishPartitions(partitions);
  }

  #publishPartitions(partitions) {
    this.state.setState({ partitions, records: flattenPartitions(partitions) });
  }

  /** A record that would be quarantined at the next launch is refused now. */
  #validateRecords(records) {
    return records.map((record) => v.parse(this.schema, record));
  }
}
