export { closeStorage, useStorageState } from './connection';
export { createEntryStore, createListStore, createValueStore } from './createStores';
export { openStorage } from './openStorage';
export { hasUnreadableData, repairCorruptPartitions } from './quarantine';
export { SCHEMA_VERSION, UnsupportedSchemaError } from './schemaVersion';
export { deleteAllRecords, readSnapshot, readSnapshotSchemas, restoreSnapshot } from './snapshots';
