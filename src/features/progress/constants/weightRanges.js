export const WEIGHT_RANGE_OPTIONS = [
  { value: 'month', label: '1M', accessibilityLabel: '1M, 1 month', dayCount: 30 },
  { value: 'quarter', label: '3M', accessibilityLabel: '3M, 3 months', dayCount: 91 },
  { value: 'half_year', label: '6M', accessibilityLabel: '6M, 6 months', dayCount: 182 },
  { value: 'year', label: '1Y', accessibilityLabel: '1Y, 1 year', dayCount: 365 },
  { value: 'all', label: 'All', dayCount: null },
];
