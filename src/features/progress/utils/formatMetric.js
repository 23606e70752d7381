import { BALANCE_STEP_KCAL } from '@/features/energy/utils/calculateEnergyBalance';
import { formatNumber, formatSignedNumber, MISSING_FIGURE } from '@/shared/utils/format';
import { convertFromStored } from '@/shared/utils/measures';
import { roundToStep } from '@/shared/utils/numbers';

const ML_PER_LITRE = 1000;

const RATING_FORMAT = { suffix: ' of 5', formatAmount: (rating) => formatNumber(rating, 1) };

const FORMAT_BY_METRIC = {
  proteinG: { suffix: ' g', formatAmount: formatNumber },
  kcal: { suffix: ' kcal', formatAmount: formatNumber },
  moveMin: { suffix: ' min', formatAmount: formatNumber },
  balanceKcal: {
    suffix: ' kcal',
    formatAmount: (kcal) => formatSignedNumber(roundToStep(kcal, BALANCE_STEP_KCAL)),
  },
  mood: RATING_FORMAT,
  energy: RATING_FORMAT,
  symptoms: { suffix: '', formatAmount: (fractionOfDays) => `${formatNumber(fractionOfDays * 100)}%` },
};

const FORMAT_BY_WATER_UNIT = {
  ml: { suffix: ' L', formatAmount: (ml) => formatNumber(ml / ML_PER_LITRE, 1) },
  fl_oz: { suffix: ' fl oz', formatAmount: (ml) => formatNumber(convertFromStored(ml, 'fl_oz')) },
};

function getFormat(metric, waterUnit) {
  return metric === 'waterMl' ? FORMAT_BY_WATER_UNIT[waterUnit] : FORMAT_BY_METRIC[metric];
}

/** Returns the number alone, for the label of a bar. */
export function formatMetricAmount(value, { metric, waterUnit }) {
  return value === null ? MISSING_FIGURE : getFormat(metric, waterUnit).formatAmount(value);
}

/** Returns text such as "82 g", "1.9 L" or "3.5 of 5". */
export function formatMetric(value, { metric, waterUnit }) {
  const { formatAmount, suffix } = getFormat(metric, waterUnit);
  return value === null ? MISSING_FIGURE : `${formatAmount(value)}${suffix}`;
}
