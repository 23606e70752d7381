import LayersIcon from 'lucide-react-native/icons/layers';

import { sumBy } from '@/shared/utils/arrays';

import { COUNTED_STORES } from '../constants/countedStores';

/** @typedef {{ label: string, icon: import('react').ComponentType, count: number }} RecordCount */

/** @returns {RecordCount[]} The same rows in the same order for every `snapshot`. */
export function listRecordCounts(snapshot) {
  const rows = COUNTED_STORES.map(({ storeName, label, icon }) => ({
    label,
    icon,
    count: snapshot[storeName]?.length ?? 0,
  }));
  const totalCount = sumBy(Object.values(snapshot), (records) => records.length);
  const otherCount = totalCount - sumBy(rows, (row) => row.count);
  return [...rows, { label: 'Settings and more', icon: LayersIcon, count: otherCount }];
}
