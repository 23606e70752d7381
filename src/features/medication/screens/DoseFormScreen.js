import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ListRow } from '@/shared/components';
import { ChoiceField, FormScreen, TextField, useSchemaForm } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { formatDate } from '@/shared/utils/format';
import { createId } from '@/shared/utils/ids';

import { deleteDoseLog, saveDoseLog } from '../actions';
import { DoseTimingFields } from '../components/DoseTimingFields';
import { InjectionSitePicker } from '../components/InjectionSitePicker';
import { ICON_BY_FORM } from '../constants/routines';
import { useNearbyDoseConfirmation } from '../hooks/useNearbyDoseConfirmation';
import { doseLogStore, scheduleStore } from '../store';
import { describeTakenTime } from '../utils/describe';
import {
  convertToDoseLog,
  createDoseFormSchema,
  createDoseFormValues,
  findDoseFormSchedule,
} from '../utils/doseForm';

function readInitialState({ entryId, ...preset } = {}) {
  const allLogs = doseLogStore.getRecords();
  const log =
    doseLogStore.findRecord(entryId) ?? allLogs.findLast((otherLog) => otherLog.dueDate === preset.dueDate);
  const doseLogs = allLogs.filter((otherLog) => otherLog !== log);
  const schedules = scheduleStore.getRecords();
  const defaultValues = createDoseFormValues({ log, preset, schedules, doseLogs, now: new Date() });
  return {
    log,
    schedules,
    defaultValues,
    unscheduledId: log && !log.scheduleId ? log.id : createId(),
  };
}

/** Params: `entryId` edits a log, `dueDate` opens that scheduled dose, and `date` and `status` preset a new one. */
export function DoseFormScreen({ route }) {
  const today = useToday();
  const confirmNearbyDose = useNearbyDoseConfirmation();
  const [{ log, schedules, defaultValues, unscheduledId }] = useState(() => readInitialState(route.params));
  // Not fixed at mount, because a notification can open the form before the history has loaded.
  const doseLogs = doseLogStore.useRecords().filter((otherLog) => otherLog.id !== log?.id);
  const [isTimingShown, setIsTimingShown] = useState(!log?.takenAt);
  const form = useSchemaForm({ schema: createDoseFormSchema(log), defaultValues });

  const [status, dueDate, dateTime] = useWatch({
    control: form.control,
    name: ['status', 'dueDate', 'dateTime'],
  });
  const schedule = findDoseFormSchedule(schedules, { dueDate, dateTime });
  const medicationForm = schedule?.form ?? 'injection';
  const frequency = schedule?.frequency ?? 'weekly';
  const isTaken = status === 'taken';

  async function saveDose(values) {
    const record = convertToDoseLog({ values, log, unscheduledId, schedules, doseLogs, now: new Date() });
    const { takenAt } = record;
    const hasNewTime = takenAt && takenAt !== log?.takenAt;
    if (hasNewTime && !(await confirmNearbyDose({ doseLogs, takenAt, frequency }))) return false;
    return saveDoseLog({ originalRecord: log, record });
  }

  return (
    <FormScreen
      title={log ? 'Edit dose' : 'Log dose'}
      form={form}
      saveLabel="Save dose"
      color={colors.medication}
      onSave={saveDose}
      deleteAction={log && { label: 'Delete dose', onDelete: () => deleteDoseLog(log) }}
    >
      {isTimingShown ? (
        <DoseTimingFields
          schedules={schedules}
          doseLogs={doseLogs}
          hasRecordedStrength={Boolean(log?.takenAt)}
        />
      ) : (
        <ListRow
          icon={ICON_BY_FORM[medicationForm]}
          color={colors.medication}
          title={formatDate(log.dueDate, 'long')}
          subtitle={`Taken ${describeTakenTime(log, today)}`}
          onPress={() => setIsTimingShown(true)}
        />
      )}
      {isTaken && (medicationForm === 'injection' || log?.site) && (
        <ChoiceField
          as={InjectionSitePicker}
          name="site"
          label="Injection site"
          doseLogs={doseLogs}
          isClearable
        />
      )}
      {isTaken && (
        <TextField
          name="doseStrength"
          label="Strength"
          placeholder="As on your label"
          autoCapitalize="none"
        />
      )}
      <TextField name="note" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}
