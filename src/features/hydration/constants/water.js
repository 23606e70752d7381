export const WATER_ML_LIMITS = { min: 1, max: 3000 };

/** A glass first, then other common sizes. In fluid ounces these are 8, 12 and 16.9. */
export const QUICK_WATER_ML_BY_UNIT = { ml: [250, 330, 500], fl_oz: [237, 355, 500] };
