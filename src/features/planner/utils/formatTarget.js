import { formatNumber, MISSING_FIGURE } from '@/shared/utils/format';
import { convertFromStored, UNITS } from '@/shared/utils/measures';

/** Returns "60 of 95 g", or either figure alone when the other is null. */
export function formatTarget({ metric, waterUnit, total = null, target = null }) {
  const isWater = metric.name === 'waterMl';
  const figures = [total, target]
    .filter((value) => value !== null)
    .map((value) => formatNumber(isWater ? convertFromStored(value, waterUnit) : value));
  if (figures.length === 0) return MISSING_FIGURE;
  return `${figures.join(' of ')} ${isWater ? UNITS[waterUnit].symbol : metric.unit}`;
}
