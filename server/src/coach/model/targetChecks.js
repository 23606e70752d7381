import { describeSummary } from './describeSummary.js';

const NUMBER_SOURCE = String.raw`\d[\d,]*(?:\.\d+)?|two|three|four|five|six|seven|eight|nine|ten`;

/** Matches each number that one of the units follows. */
function createAmountPattern(unitSource) {
  return new RegExp(String.raw`\b(?:${NUMBER_SOURCE})(?=[\s-]?(?:${unitSource})\b)`, 'gi');
}

const TARGET_RULES = [
  {
    target: 'proteinG',
    subjectPattern: /protein/i,
    amountPattern: createAmountPattern('g|grams?'),
  },
  {
    target: 'waterMl',
    subjectPattern: /\b(water|fluid|drink|sip)|hydrat/i,
    amountPattern: createAmountPattern(
      'ml|l|(?:milli)?lit(?:re|er)s?|(?:fl )?oz|(?:fluid )?ounces|pints|glasses|cups',
    ),
  },
  {
    target: 'kcal',
    subjectPattern: /calorie|kcal|deficit|\b(weight|fat)[ -]loss|\blos(e|ing)\b|\beat(ing)? less/i,
    amountPattern: createAmountPattern('k?cals?|calories?'),
  },
];

function listAmounts(text, amountPattern) {
  return (text.match(amountPattern) ?? []).map((amount) => amount.replaceAll(',', ''));
}

function listSummaryAmounts(summary, amountPattern) {
  return summary ? listAmounts(JSON.stringify(describeSummary(summary)), amountPattern) : [];
}

/** Lists the targets whose subject a model's reply raises. Any mention counts as urging it. */
export function listUrgedTargets(replyText) {
  return TARGET_RULES.filter(({ subjectPattern }) => subjectPattern.test(replyText)).map(
    ({ target }) => target,
  );
}

/**
 * Whether a model's reply raises a subject for which the user has no target, or gives an amount that is not
 * in `summary`. It errs towards true, because the cost is only that the library answers instead.
 */
export function hasTargetConflict(replyText, summary) {
  return TARGET_RULES.some(({ target, subjectPattern, amountPattern }) => {
    if (summary?.targets[target] === null && subjectPattern.test(replyText)) return true;

    return listAmounts(replyText, amountPattern).some(
      (amount) => !listSummaryAmounts(summary, amountPattern).includes(amount),
    );
  });
}
