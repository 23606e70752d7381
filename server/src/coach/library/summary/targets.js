const TARGET_BY_ACTION = { add_water: 'waterMl', view_trend: 'kcal' };

/**
 * A null target in `summary` means that a health flag removed it. Without a summary the flags are unknown,
 * so `addClinicianCondition` makes the advice conditional.
 */
export function isTargetRemoved(summary, target) {
  return summary?.targets[target] === null;
}

/** Returns the average as a fraction of the target, or null when either is unknown. */
export function getTargetRatio(summary, target) {
  if (!summary?.targets[target] || summary.averages[target] === null) {
    return null;
  }
  return Math.round(summary.averages[target]) / summary.targets[target];
}

export function isTargetMet(summary, target) {
  return (getTargetRatio(summary, target) ?? 0) >= 1;
}

export function filterActions(actions, summary) {
  return actions.filter((action) => !isTargetRemoved(summary, TARGET_BY_ACTION[action]));
}
