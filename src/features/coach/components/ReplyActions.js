import { useNavigation } from '@react-navigation/native';

import { Chip, Row } from '@/shared/components';
import { colors } from '@/shared/theme';

/** `actions` holds items of REPLY_ACTIONS. */
export function ReplyActions({ actions }) {
  const navigation = useNavigation();
  return (
    <Row canWrap>
      {actions.map(({ value, label, icon, routeName }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          color={colors.brand}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Row>
  );
}
