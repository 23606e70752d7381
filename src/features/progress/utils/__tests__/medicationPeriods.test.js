import { addDays } from '@/shared/utils/dates';
import { buildDoseLog, buildSchedule, TODAY } from '@test/factories';

import { listMedicationChanges, listMedicationPeriods } from '../medicationPeriods';

/** `doses` are `[name, strength]` pairs, one a week from 2026-12-07. */
function listImportedPeriods(doses) {
  const doseLogs = doses.map(([medicationName, doseStrength], index) =>
    buildDoseLog({
      dueDate: addDays('2026-12-07', index * 7),
      scheduleId: null,
      medicationName,
      doseStrength,
    }),
  );
  return listMedicationPeriods({ schedules: [], doseLogs, lastDate: TODAY });
}

describe('listMedicationPeriods', () => {
  it('merges doses whose name and strength differ only in formatting', () => {
    const periods = listImportedPeriods([
      ['Mounjaro', '2.5 mg'],
      ['mounjaro', '2,5MG'],
    ]);

    expect(periods).toEqual([
      { name: 'Mounjaro', strength: '2.5 mg', startDate: '2026-12-07', endDate: '2026-12-14', doseCount: 2 },
    ]);
  });

  it('uses a schedule under which no dose was logged', () => {
    const schedules = [buildSchedule({ startDate: '2026-12-07', doseStrength: '5 mg' })];

    expect(listMedicationPeriods({ schedules, doseLogs: [], lastDate: TODAY })).toEqual([
      { name: null, strength: '5 mg', startDate: '2026-12-07', endDate: '2027-01-11', doseCount: 0 },
    ]);
  });

  it('ignores an unlogged schedule that was replaced within a week', () => {
    const schedules = [
      buildSchedule({ startDate: '2026-12-08', endDate: '2026-12-09', doseStrength: '50 mg' }),
    ];

    expect(listMedicationPeriods({ schedules, doseLogs: [], lastDate: TODAY })).toEqual([]);
  });
});

describe('listMedicationChanges', () => {
  it('marks the first imported dose at a new strength', () => {
    const periods = listImportedPeriods([
      ['Mounjaro', '2.5 mg'],
      ['Mounjaro', '5 mg'],
    ]);

    expect(listMedicationChanges(periods)).toEqual([{ date: '2026-12-14', label: '5 mg' }]);
  });

  it('labels a change of medication with its name', () => {
    const periods = listImportedPeriods([
      ['Wegovy', '1 mg'],
      ['Mounjaro', '5 mg'],
    ]);

    expect(listMedicationChanges(periods)).toEqual([{ date: '2026-12-14', label: 'Mounjaro' }]);
  });

  it('does not treat a blank strength as a change', () => {
    const periods = listImportedPeriods([
      ['Mounjaro', '5 mg'],
      ['Mounjaro', null],
      ['Mounjaro', '5 mg'],
    ]);

    expect(listMedicationChanges(periods)).toEqual([]);
  });
});
