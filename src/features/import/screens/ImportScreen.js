import { DoneStep, InterruptedStep, RefusedStep } from '../components/OutcomeSteps';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { QuestionsStep } from '../components/QuestionsStep';
import { StartStep } from '../components/StartStep';
import { useImportFlow } from '../hooks/useImportFlow';

const COMPONENT_BY_STEP = {
  start: StartStep,
  reading: ProgressStep,
  refused: RefusedStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  saving: ProgressStep,
  interrupted: InterruptedStep,
  done: DoneStep,
};

export function ImportScreen() {
  const flow = useImportFlow();
  const Step = COMPONENT_BY_STEP[flow.step];
  return <Step flow={flow} />;
}
