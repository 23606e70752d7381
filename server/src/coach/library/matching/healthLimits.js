export const HEALTH_LIMIT_MATCHING = {
  no_protein_target: {
    rank: 'priority',
    keywords: [
      'protein limit, limit protein, protein restriction, kidney, renal, ckd, dialysis, too much protein',
    ],
    examples: ['I have kidney disease and must watch my protein', 'can you have too much protein'],
  },
  no_water_target: {
    rank: 'priority',
    keywords: ['fluid limit, limit fluids, fluid restriction, too much water'],
    examples: ['I am on a fluid restriction', 'can you drink too much water'],
  },
};
