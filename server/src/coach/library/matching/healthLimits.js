export const HEALTH_LIMIT_MATCHING = {
  no_protein_target: {
    rank: 'priority',
    keywords: [
      `protein limit, limit protein, protein restriction, renal, ckd, dialysis, too much protein,
        kidney disease, kidney problems, kidney function, kidney condition`,
      'kidneys + protein',
    ],
  },
  no_water_target: {
    rank: 'priority',
    keywords: ['fluid limit, limit fluids, fluid restriction, too much water'],
  },
};
