import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/profile/hooks/useProfile';
import {
  Card,
  Chip,
  IconTile,
  ListRow,
  Notice,
  Row,
  RowGroup,
  SectionHeader,
  SwitchRow,
  Text,
} from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { formatCount, formatDate, formatNumber } from '@/shared/utils/format';
import { formatMeasure } from '@/shared/utils/measures';

import { RECORD_KINDS } from '../constants/recordKinds';
import { describeDateRange, describeFoundRecords, describeOmissions, describePlan } from '../utils/describe';

function FileCard({ flow }) {
  const { plan, questions } = flow;
  return (
    <Card color={plan.newCount > 0 ? colors.brand : undefined}>
      <Row gap={space.gap}>
        <IconTile icon={FileSpreadsheetIcon} size={48} />
        <View style={styles.fileText}>
          <Text variant="heading" role="heading">
            {describePlan(plan)}
          </Text>
          {plan.dateRange && <Text variant="caption">{describeDateRange(plan.dateRange)}</Text>}
        </View>
      </Row>
      <Row canWrap>
        <Chip label="Change file" onPress={flow.chooseFile} />
        {questions && <Chip label="Change answers" onPress={flow.editAnswers} />}
      </Row>
    </Card>
  );
}

function RecordKindRow({ kind: { storeName, icon, color, title }, flow }) {
  const { weightUnit } = useProfile();
  const records = flow.parsedFile[storeName];
  const newCount = flow.plan.newRecords[storeName].length;
  if (records.length === 0) return null;
  return (
    <ListRow
      icon={icon}
      color={color}
      title={title}
      subtitle={describeFoundRecords({ storeName, records, newCount, weightUnit })}
      value={formatNumber(newCount)}
      unit="new"
    />
  );
}

function StartWeightOffer({ flow }) {
  const { weightUnit, startWeightKg } = useProfile();
  const { kg, date } = flow.plan.startWeightEntry;
  return (
    <RowGroup>
      <SwitchRow
        label={`Use ${formatMeasure(kg, weightUnit)} as my start weight`}
        description={`From ${formatDate(date, 'shortWithYear')}. Replaces ${formatMeasure(startWeightKg, weightUnit)}.`}
        value={flow.shouldSetStartWeight}
        onChange={flow.setShouldSetStartWeight}
      />
    </RowGroup>
  );
}

/** Everything in the preview above the list of rejected rows. */
export function PreviewSummary({ flow }) {
  const { omissions, rejectedRows } = flow.parsedFile;
  const { skippedDoseCount, startWeightEntry } = flow.plan;
  const omissionTexts = describeOmissions({ omissions, skippedDoseCount });
  return (
    <View style={styles.summary}>
      <FileCard flow={flow} />
      {RECORD_KINDS.map((kind) => (
        <RecordKindRow key={kind.storeName} kind={kind} flow={flow} />
      ))}
      {startWeightEntry && <StartWeightOffer flow={flow} />}
      {omissionTexts.length > 0 && <Notice title="Good to know" message={omissionTexts.join('\n')} />}
      {rejectedRows.length > 0 && (
        <>
          <SectionHeader title="Can’t be imported" detail={formatCount(rejectedRows.length, 'line')} />
          <Text variant="caption">You can correct the file and import it again. Nothing is added twice.</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.gap },
  fileText: { flex: 1, gap: 2 },
});
