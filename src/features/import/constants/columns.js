/**
 * The header names of every source, by field. Letter case, spaces and punctuation are ignored, and the
 * whole name must match, so "Optimal Weight" is not a weight. A weight's name may end in its unit.
 */
export const COLUMN_ALIASES = {
  date: [
    'date',
    'date time',
    'date and time',
    'timestamp',
    'time of measurement',
    'measurement date',
    'weigh-in date',
    'entry date',
    'log date',
    'date recorded',
    'measured at',
    'recorded at',
    'week starting',
    'week commencing',
    'week ending',
    'day',
  ],
  time: ['time', 'time of day'],
  deleted: ['deleted'],

  weight: [
    'weight',
    'recorded weight',
    'body weight',
    'current weight',
    'my weight',
    'actual weight',
    'morning weight',
    'daily weight',
    'weekly weight',
    'scale weight',
    'weigh-in',
    'wt',
  ],
  metric: ['metric'],
  amount: ['amount', 'value'],
  unit: ['unit', 'units', 'weight unit'],

  meal: ['meal', 'meal type', 'group', 'type'],
  foodName: ['food name', 'food', 'name'],
  kcal: ['calories', 'calories kcal', 'energy kcal', 'kcal'],
  proteinG: ['protein g', 'protein'],
  carbsG: ['carbs g', 'carbohydrates g', 'carbs', 'carbohydrates'],
  fatG: ['fat g', 'total fat g', 'fat'],

  dose: ['shot', 'jab', 'injection'],
  taken: ['taken'],
  site: ['site', 'injection site'],
  doseNote: ['shot notes', 'jab notes'],
  dayNote: ['day notes'],

  // These fields are never imported. They identify the source, and are not side effects.
  water: ['water'],
  painLevel: ['pain level'],
  medicationLevel: ['avg level mg', 'avg level'],
  bodyComposition: ['muscle', 'muscle mass', 'bone', 'bone mass', 'body water', 'lbm', 'visceral fat'],
  activity: ['steps', 'distance', 'duration', 'minutes', 'activity', 'activity type', 'exercise'],
  repetitions: ['reps', 'reps per set'],
  rowNumber: ['id', 'index', 'row', 'no', 'week'],
};

/** Other names for the values of SYMPTOM_OPTIONS. */
export const SYMPTOM_ALIASES = {
  tiredness: ['fatigue'],
  diarrhoea: ['diarrhea'],
  burping: ['belching'],
  stomach_pain: ['abdominal pain'],
};

export const WEIGHT_UNIT_ALIASES = {
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  lb: ['lb', 'lbs', 'pound', 'pounds'],
  st: ['st', 'stone', 'stones', 'st lb', 'st lbs'],
};

/** Other names for the values of MEAL_SLOT_OPTIONS. */
export const MEAL_SLOT_ALIASES = { dinner: ['supper', 'evening meal'], snack: ['snacks'] };
