import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { playSuccessHaptic } from '@/shared/utils/haptics';
import { showToast } from '@/shared/utils/toast';
import { readSnapshot } from '@/storage';

import { saveImport } from '../actions';
import { MAX_FILE_BYTES } from '../constants/limits';
import { parseImportFileAsync } from '../utils/parseImportFile';
import { planImport } from '../utils/planImport';

/**
 * @typedef {object} ImportState
 * @property {'start' | 'reading' | 'refused' | 'questions' | 'preview' | 'saving' | 'interrupted' | 'done'} step
 * @property {number} [progress] 0 to 1, while reading or saving.
 * @property {string} [text]
 * @property {string} [fileProblem] A key of FILE_PROBLEM_TEXTS.
 * @property {{ missingOptions: string[], optionExamples: object }} [questions]
 * @property {import('../utils/parseImportFile').ImportOptions} answers
 * @property {import('../utils/parseImportFile').ParsedFile} [parsedFile]
 * @property {import('../utils/planImport').ImportPlan} [plan]
 * @property {boolean} shouldSetStartWeight
 */

/** @type {ImportState} */
const INITIAL_STATE = { step: 'start', answers: {}, shouldSetStartWeight: false };

export function useImportFlow() {
  const { files } = useServices();
  const { startWeightKg } = useProfile();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((previousState) => ({ ...previousState, ...changes }));
  const setProgress = (progress) => updateState({ progress });
  const refuseFile = (fileProblem) => setState({ ...INITIAL_STATE, step: 'refused', fileProblem });

  // The screen stays open while it saves, so that a failure is always seen.
  usePreventRemove(state.step === 'saving', () =>
    showToast({ message: 'Still importing. It won’t be long.' }),
  );

  function handleReadError(error) {
    console.error(error);
    refuseFile('unreadable');
  }

  async function preparePreview(text, answers) {
    updateState({ step: 'reading', progress: 0, text });
    const parsedFile = await parseImportFileAsync(text, { ...answers, now: new Date() }, setProgress);
    const { fileProblem, missingOptions, optionExamples } = parsedFile;
    if (fileProblem) {
      refuseFile(fileProblem);
    } else if (missingOptions.length > 0) {
      updateState({ step: 'questions', questions: { missingOptions, optionExamples } });
    } else {
      const plan = planImport({ parsedFile, snapshot: await readSnapshot(), startWeightKg });
      updateState({ step: 'preview', parsedFile, plan, shouldSetStartWeight: false });
    }
  }

  async function openFile() {
    const file = await files.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_FILE_BYTES) {
      refuseFile('too_large');
      return;
    }
    setState({ ...INITIAL_STATE, step: 'reading', progress: 0 });
    await preparePreview(await file.readText(), {});
  }

  const [chooseFile] = useExclusiveAction(() => openFile().catch(handleReadError));
  const [submitAnswers] = useExclusiveAction(() =>
    preparePreview(state.text, state.answers).catch(handleReadError),
  );
  const [confirmImport] = useExclusiveAction(async () => {
    updateState({ step: 'saving', progress: 0 });
    try {
      await saveImport({
        parsedFile: state.parsedFile,
        startWeightKg: state.shouldSetStartWeight ? state.plan.startWeightEntry.kg : null,
        onProgress: setProgress,
      });
      playSuccessHaptic();
      updateState({ step: 'done' });
    } catch (error) {
      console.error(error);
      updateState({ step: 'interrupted' });
    }
  });

  return {
    ...state,
    chooseFile,
    setAnswer: (name, value) => updateState({ answers: { ...state.answers, [name]: value } }),
    submitAnswers,
    editAnswers: () => updateState({ step: 'questions' }),
    setShouldSetStartWeight: (shouldSetStartWeight) => updateState({ shouldSetStartWeight }),
    confirmImport,
  };
}
