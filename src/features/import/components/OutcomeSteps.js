import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, DetailScreen, EmptyState } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { colors } from '@/shared/theme';

import { FILE_PROBLEM_TEXTS } from '../constants/fileProblems';
import { formatEntryCount } from '../utils/describe';

function Outcome({ icon, color, title, message, footer }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <DetailScreen title="Import" footer={footer}>
      <EmptyState icon={icon} color={color} title={title} message={message} />
    </DetailScreen>
  );
}

export function RefusedStep({ flow }) {
  return (
    <Outcome
      icon={FileXIcon}
      color={colors.error}
      {...FILE_PROBLEM_TEXTS[flow.fileProblem]}
      footer={<Button label="Choose another file" onPress={flow.chooseFile} />}
    />
  );
}

export function InterruptedStep({ flow }) {
  return (
    <Outcome
      icon={CircleAlertIcon}
      color={colors.error}
      title="The import didn’t finish"
      message="Some of it wasn’t saved. Check that your phone has free space, then try again. Nothing is added twice."
      footer={<Button label="Try again" onPress={flow.confirmImport} />}
    />
  );
}

export function DoneStep({ flow }) {
  const closeScreen = useCloseScreen();
  const { newCount } = flow.plan;
  return (
    <Outcome
      icon={CircleCheckIcon}
      title={newCount > 0 ? `${formatEntryCount(newCount)} added` : 'Start weight saved'}
      message="Your history is in Log and Progress."
      footer={
        <>
          <Button label="Done" onPress={closeScreen} />
          <Button variant="plain" label="Import another file" onPress={flow.chooseFile} />
        </>
      }
    />
  );
}
