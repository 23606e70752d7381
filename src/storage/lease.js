let latestLeaseId = 0;

/**
 * Grants exclusive use of `keyValueStorage` until the next call. After that every method of the
 * returned `storage` rejects, so unfinished work cannot write or publish what it loaded earlier.
 */
export function acquireLease(keyValueStorage) {
  latestLeaseId += 1;
  const leaseId = latestLeaseId;
  const isActive = () => leaseId === latestLeaseId;

  function assertActive() {
    if (!isActive()) throw new Error(`Storage lease ${leaseId} expired: openStorage was called again`);
  }

  async function runOperation(operation) {
    assertActive();
    const result = await operation();
    assertActive();
    return result;
  }

  const storage = {
    getAllKeys: () => runOperation(() => keyValueStorage.getAllKeys()),
    getItem: (key) => runOperation(() => keyValueStorage.getItem(key)),
    multiGet: (keys) => runOperation(() => keyValueStorage.multiGet(keys)),
    setItem: (key, value) => runOperation(() => keyValueStorage.setItem(key, value)),
    multiRemove: (keys) => runOperation(() => keyValueStorage.multiRemove(keys)),
  };
  return { storage, isActive, assertActive };
}
