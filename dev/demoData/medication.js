import { INJECTION_SITE_OPTIONS } from '@/features/medication/constants/injectionSites';
import { createScheduledDoseLog } from '@/features/medication/utils/doseLogs';
import { listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { convertToScheduleFields } from '@/features/medication/utils/scheduleForm';
import { findScheduleOn } from '@/features/medication/utils/schedules';
import { addDays, getWeekday } from '@/shared/utils/dates';

const DOSE_WEEKDAY = 1;
const STRENGTH_CHANGE_DAY_INDEX = 35;

export function isDayAfterWeeklyDose({ routine }, date) {
  return routine === 'weekly_injection' && getWeekday(date) === DOSE_WEEKDAY + 1;
}

function createSchedules({ dates, routine }) {
  const isPill = routine === 'daily_pill';
  const [firstStrength, secondStrength] = isPill ? ['3 mg', '7 mg'] : ['2.5 mg', '5 mg'];
  const fields = convertToScheduleFields({
    routine,
    weekday: DOSE_WEEKDAY,
    time: '08:00',
    name: isPill ? 'Semaglutide' : 'Tirzepatide',
    foodDelayMinutes: 30,
  });
  const firstSchedule = {
    ...fields,
    id: 'demo-schedule-1',
    doseStrength: firstStrength,
    startDate: dates[0],
    endDate: null,
  };
  const changeDate = dates[STRENGTH_CHANGE_DAY_INDEX];
  if (!changeDate) return [firstSchedule];
  return [
    { ...firstSchedule, endDate: addDays(changeDate, -1) },
    { ...firstSchedule, id: 'demo-schedule-2', doseStrength: secondStrength, startDate: changeDate },
  ];
}

export function createMedicationRecords(context) {
  const { dates, now } = context;
  const schedules = createSchedules(context);
  const occurrences = listDoseOccurrences({
    schedules,
    doseLogs: [],
    startDate: dates[0],
    endDate: addDays(dates.at(-1), -1),
    now,
  });
  const doseLogs = occurrences.map((occurrence, index) => {
    const schedule = findScheduleOn(schedules, occurrence.dueDate);
    const site =
      schedule.form === 'injection'
        ? INJECTION_SITE_OPTIONS[(index * 3) % INJECTION_SITE_OPTIONS.length].value
        : null;
    return { ...createScheduledDoseLog({ occurrence, schedule, takenAt: occurrence.dueAt }), site };
  });
  return { medicationSchedules: schedules, doseLogs };
}
