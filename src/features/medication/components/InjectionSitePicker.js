import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text, Touchable } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors, getTint, radii, sizes, space } from '@/shared/theme';
import { findOption } from '@/shared/utils/options';

import { BODY_WIDTH, BodyOutline } from './BodyOutline';
import { INJECTION_SITE_OPTIONS } from '../constants/injectionSites';
import { describeSiteUse, getSiteLabel } from '../utils/describe';
import { findLastTakenLog, getDoseLogDate } from '../utils/doseLogs';

const MARKER_RADIUS = sizes.touchTarget / 2;

function SiteMarker({ option, usageText, isChecked, isPrevious, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      label={`${option.label}. ${usageText}`}
      hasHaptic
      onPress={onPress}
      style={[
        styles.target,
        { left: option.x - MARKER_RADIUS, top: option.y - MARKER_RADIUS },
        isChecked && styles.checkedTarget,
      ]}
    >
      <View style={[styles.marker, isPrevious && styles.previousMarker, isChecked && styles.checkedMarker]}>
        {isChecked && <CheckIcon color={colors.background} size={16} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

function PreviousSiteLabel({ option }) {
  const isOnLeft = option.x < BODY_WIDTH / 2;
  const position = isOnLeft
    ? { right: BODY_WIDTH - option.x + MARKER_RADIUS }
    : { left: option.x + MARKER_RADIUS };
  return (
    <View aria-hidden style={[styles.previousLabel, position, { top: option.y - MARKER_RADIUS }]}>
      <Text
        variant="small"
        color={colors.calories}
        align={isOnLeft ? 'right' : 'left'}
        maxFontSizeMultiplier={1.2}
      >
        Last time
      </Text>
    </View>
  );
}

/** `doseLogs` supply the date on which each site was last used. */
export function InjectionSitePicker({ label, value, onChange, doseLogs }) {
  const today = useToday();
  const previousOption = findOption(INJECTION_SITE_OPTIONS, findLastTakenLog(doseLogs)?.site);

  function describeUse(site) {
    const lastLog = findLastTakenLog(doseLogs.filter((log) => log.site === site));
    return describeSiteUse(lastLog && getDoseLogDate(lastLog), today);
  }

  return (
    <Card>
      <Row isSpread style={styles.sideLabels}>
        <Text variant="small">Your left</Text>
        <Text variant="small">Your right</Text>
      </Row>
      <View role="radiogroup" aria-label={label} style={styles.body}>
        <BodyOutline />
        {previousOption && <PreviousSiteLabel option={previousOption} />}
        {INJECTION_SITE_OPTIONS.map((option) => (
          <SiteMarker
            key={option.value}
            option={option}
            usageText={describeUse(option.value)}
            isChecked={option.value === value}
            isPrevious={option === previousOption}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <View>
        <Text variant="rowTitle" align="center">
          {value ? getSiteLabel(value) : 'Where did you inject?'}
        </Text>
        <Text variant="caption" align="center">
          {value ? describeUse(value) : 'Optional. Tap a spot to see when you last used it.'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideLabels: { position: 'absolute', top: space.section, left: space.section, right: space.section },
  body: { alignSelf: 'center' },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  checkedTarget: { backgroundColor: getTint(colors.medication, 0.22) },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textFaint,
    backgroundColor: colors.card,
  },
  previousMarker: { borderColor: colors.calories, backgroundColor: getTint(colors.calories, 0.25) },
  checkedMarker: {
    width: 28,
    height: 28,
    borderColor: colors.medication,
    backgroundColor: colors.medication,
  },
  previousLabel: {
    position: 'absolute',
    width: 40,
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: space.tiny,
  },
});
