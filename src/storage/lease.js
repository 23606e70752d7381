const METHOD_NAMES = ['getAllKeys', 'getItem', 'multiGet', 'setItem', 'multiRemove'];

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

  function guardMethod(methodName) {
    return async (...parameters) => {
      assertActive();
      const result = await keyValueStorage[methodName](...parameters);
      assertActive();
      return result;
    };
  }

  const storage = Object.fromEntries(METHOD_NAMES.map((methodName) => [methodName, guardMethod(methodName)]));
  return { storage, isActive, assertActive };
}
