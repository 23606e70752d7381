import { buildDoseLog, TODAY } from '@test/factories';

import { findNextSkippedLog } from '../doseLogs';

describe('findNextSkippedLog', () => {
  it('returns a dose skipped in advance and not an earlier skipped one', () => {
    const doseLogs = ['2027-01-04', '2027-01-18'].map((dueDate) =>
      buildDoseLog({ dueDate, status: 'skipped' }),
    );

    expect(findNextSkippedLog(doseLogs, TODAY).dueDate).toBe('2027-01-18');
  });

  it('ignores a skipped log whose date also has a taken one', () => {
    const doseLogs = [buildDoseLog({ status: 'skipped' }), buildDoseLog({ id: 'unscheduled' })];

    expect(findNextSkippedLog(doseLogs, TODAY)).toBeUndefined();
  });
});
