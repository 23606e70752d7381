const POUNDS_PER_KG = 2.2046226;
const POUNDS_PER_STONE = 14;
const ML_PER_US_FLUID_OUNCE = 29.5735;
const ML_PER_LITRE = 1000;

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatKcal(kcal) {
  return `${integerFormat.format(kcal)} kcal`;
}

export function formatWeight(weightKg, unit) {
  if (unit === 'kg') {
    return `${roundToDecimals(weightKg, 1)} kg`;
  }
  const pounds = roundToDecimals(weightKg * POUNDS_PER_KG, 1);
  if (unit === 'lb' || pounds < POUNDS_PER_STONE) {
    return `${pounds} lb`;
  }
  return `${Math.floor(pounds / POUNDS_PER_STONE)} st ${roundToDecimals(pounds % POUNDS_PER_STONE, 1)} lb`;
}

export function formatWater(waterMl, unit) {
  if (unit === 'fl_oz') {
    return `${Math.round(waterMl / ML_PER_US_FLUID_OUNCE)} fl oz`;
  }
  return waterMl < ML_PER_LITRE
    ? `${Math.round(waterMl)} ml`
    : `${roundToDecimals(waterMl / ML_PER_LITRE, 2)} L`;
}
