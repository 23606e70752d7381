import FileUpIcon from 'lucide-react-native/icons/file-up';

import { Button, DetailScreen, Footnote, InfoCard, ListRow, SectionHeader } from '@/shared/components';

import { RECORD_KINDS } from '../constants/recordKinds';

export function StartStep({ flow }) {
  return (
    <DetailScreen title="Import" footer={<Button label="Choose a CSV file" onPress={flow.chooseFile} />}>
      <InfoCard
        icon={FileUpIcon}
        title="Bring your history"
        text="Export a CSV file from your other app, then choose it here. You’ll see what’s in it before anything is added."
      />
      <SectionHeader title="What you can import" />
      {RECORD_KINDS.map(({ storeName, icon, color, title, sources }) => (
        <ListRow key={storeName} icon={icon} color={color} title={title} subtitle={sources} />
      ))}
      <Footnote>The file is read on your phone and isn’t sent anywhere.</Footnote>
    </DetailScreen>
  );
}
