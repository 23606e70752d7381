/** @type {import('../topics/index.js').Target[]} */
export const TARGETS = ['kcal', 'proteinG', 'waterMl'];

const TARGET_BY_ACTION = { add_water: 'waterMl', view_trend: 'kcal' };

/** A null target in `summary` means that a health flag withholds it. */
export function isTargetWithheld(summary, target) {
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

export function filterActions(actions, { withheldTargets }) {
  return actions.filter((action) => !withheldTargets.includes(TARGET_BY_ACTION[action]));
}
