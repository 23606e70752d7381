import Constants from 'expo-constants';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';

import { DetailScreen, Footnote, GroupRow, RowGroup, SectionHeader } from '@/shared/components';

import { AccountSection } from '../components/AccountSection';
import { DataSection } from '../components/DataSection';
import { RoutineSection } from '../components/RoutineSection';

export function SettingsScreen({ navigation }) {
  return (
    <DetailScreen title="Settings">
      <RoutineSection />
      <AccountSection />
      <DataSection />
      <SectionHeader title="About" />
      <RowGroup>
        <GroupRow
          icon={StethoscopeIcon}
          label="Medical disclaimer"
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </RowGroup>
      <Footnote>Evenpace {Constants.expoConfig?.version}</Footnote>
    </DetailScreen>
  );
}
