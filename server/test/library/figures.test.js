import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSummary } from './support.js';
import { describeFigure } from '../../src/coach/library/summary/describeFigure.js';
import { formatWater, formatWeight } from '../../src/coach/library/summary/formatUnits.js';

describe('formatWeight', () => {
  for (const [weightKg, unit, expected] of [
    [1.24, 'kg', '1.2 kg'],
    [1, 'lb', '2.2 lb'],
    [1, 'st', '2.2 lb'],
    [7.26, 'st', '1 st 2 lb'],
  ]) {
    it(`formats ${weightKg} kg in ${unit} as ${expected}`, () => {
      assert.equal(formatWeight(weightKg, unit), expected);
    });
  }
});

describe('formatWater', () => {
  for (const [waterMl, unit, expected] of [
    [750, 'ml', '750 ml'],
    [2250, 'ml', '2.25 L'],
    [2250, 'fl_oz', '76 fl oz'],
  ]) {
    it(`formats ${waterMl} ml in ${unit} as ${expected}`, () => {
      assert.equal(formatWater(waterMl, unit), expected);
    });
  }
});

describe('describeFigure', () => {
  it("uses the user's water unit", () => {
    const sentence = describeFigure('waterMl', createSummary({ units: { weight: 'lb', water: 'fl_oz' } }));

    assert.equal(sentence, 'Water has averaged 64 fl oz against your target of 76 fl oz.');
  });

  it('counts an average that rounds to its target as meeting it', () => {
    const sentence = describeFigure('proteinG', createSummary({ averages: { proteinG: 94.6 } }));

    assert.equal(sentence, 'Protein has averaged 95 g, which meets your target of 95 g.');
  });

  it('returns null for an average that was not logged', () => {
    const sentence = describeFigure('proteinG', createSummary({ averages: { proteinG: null } }));

    assert.equal(sentence, null);
  });

  it("reports a gain in the user's weight unit", () => {
    const summary = createSummary({ weightChangeKg: 0.5, units: { weight: 'lb', water: 'ml' } });

    assert.equal(describeFigure('weight', summary), 'Your trend is up 1.1 lb over the last week.');
  });

  it('calls a change below 0.1 kg steady', () => {
    const sentence = describeFigure('weight', createSummary({ weightChangeKg: -0.04 }));

    assert.equal(sentence, 'Your trend has held steady over the last week.');
  });

  it('refers a loss above 1.5 kg a week over four weeks to the clinician', () => {
    const sentence = describeFigure('weight', createSummary({ periodDays: 28, weightChangeKg: -6.4 }));

    assert.match(sentence, /down 6.4 kg over the last four weeks, .+ your clinician\.$/);
  });
});
