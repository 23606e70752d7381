import { allowConsoleError } from './console';

/** Makes one write reject: the next, or the one after `successCount` more have succeeded. */
export function failWrite(keyValueStorage, { successCount = 0 } = {}) {
  const { setItem } = keyValueStorage;
  let writeCount = 0;
  allowConsoleError(/Injected write failure/);
  keyValueStorage.setItem = async (key, value) => {
    writeCount += 1;
    if (writeCount === successCount + 1) throw new Error(`Injected write failure for ${key}`);
    await setItem(key, value);
  };
}
