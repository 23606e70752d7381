const { source: axeSource } = require('axe-core');

/** Lists the serious and critical axe violations on `page`, one line for each element. */
async function listAccessibilityViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ exclude: '[aria-label="Developer menu"]' }, { resultTypes: ['violations'] }),
  );
  return violations
    .filter((violation) => ['serious', 'critical'].includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.html.slice(0, 160)}`));
}

module.exports = { listAccessibilityViolations };
