import { startSchedule } from '@/features/medication/actions';
import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { createScheduledDoseLog } from '@/features/medication/utils/doseLogs';
import { isOccurrenceLogged, listDoseOccurrences } from '@/features/medication/utils/occurrences';
import { convertToScheduleFields } from '@/features/medication/utils/scheduleForm';
import { profileStore } from '@/features/profile/store';
import { weightStore } from '@/features/weight/store';
import { createWeightEntry } from '@/features/weight/utils/weights';
import { countMinutesBetween, createTimestamp, getLocalDate } from '@/shared/utils/dates';
import { createEntryTimeOn } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';

import { convertToProfileFields } from './utils/answers';

function saveFirstWeights({ weightKg, hasStartedEarlier, treatmentStartDate, startWeightKg }, now) {
  const savedRecords = [createWeightEntry({ ...createEntryTimeOn(getLocalDate(now), now), kg: weightKg })];
  if (hasStartedEarlier && startWeightKg !== null) {
    savedRecords.push(
      createWeightEntry({ ...createEntryTimeOn(treatmentStartDate, now), kg: startWeightKg }),
    );
  }
  return weightStore.changeRecords(() => ({ savedRecords }));
}

async function logTodaysDose(now) {
  const today = getLocalDate(now);
  const schedules = scheduleStore.getRecords();
  const [occurrence] = listDoseOccurrences({
    schedules,
    doseLogs: doseLogStore.getRecords(),
    startDate: today,
    endDate: today,
    now,
  });
  if (!occurrence || isOccurrenceLogged(occurrence)) return;

  // Setup does not ask for the time, so `takenAt` is the earlier of `dueAt` and `now`.
  const takenAt = countMinutesBetween(occurrence.dueAt, now) >= 0 ? occurrence.dueAt : createTimestamp(now);
  await doseLogStore.saveRecord(createScheduledDoseLog({ occurrence, schedule: schedules.at(-1), takenAt }));
}

/** The profile ends setup, so it is written last. After a failure, every earlier write can be repeated. */
export async function completeSetup(answers) {
  const now = new Date();
  const today = getLocalDate(now);
  await saveFirstWeights(answers, now);
  await startSchedule({ ...convertToScheduleFields(answers), startDate: today });
  if (answers.isDoseTakenToday) await logTodaysDose(now);
  await profileStore.saveValue({
    id: createId(),
    createdAt: createTimestamp(now),
    ...convertToProfileFields(answers, today),
  });
}
