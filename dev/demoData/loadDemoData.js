import { restoreSnapshot } from '@/storage';

import { createDemoSnapshot } from './createDemoSnapshot';

/** Replaces the stored records. Takes the options of createDemoSnapshot. */
export function loadDemoData(options) {
  return restoreSnapshot(createDemoSnapshot({ now: new Date(), ...options }));
}
