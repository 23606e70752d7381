import { sumBy } from '@/shared/utils/arrays';

export function sumWaterMl(waterEntries) {
  return sumBy(waterEntries, (entry) => entry.ml);
}
