import { formatNumber } from '@/shared/utils/format';

import { COUNTED_STORES } from '../constants/countedStores';
import { REFUSAL_COPY } from '../constants/refusals';

function describeCorruptPart({ storeName, recordIndex }) {
  if (storeName === 'profile') return 'Your profile';

  const label = COUNTED_STORES.find((store) => store.storeName === storeName)?.label;
  if (!label) return 'Part of it';
  return recordIndex === undefined ? `“${label}”` : `Entry ${formatNumber(recordIndex + 1)} in “${label}”`;
}

/** @param {import('./backupFile').Refusal} refusal */
export function describeRefusal(refusal) {
  const { title, message } = REFUSAL_COPY[refusal.reason];
  if (refusal.reason !== 'corrupt') return { title, message };
  return { title, message: `${describeCorruptPart(refusal)} can’t be read. ${message}` };
}
