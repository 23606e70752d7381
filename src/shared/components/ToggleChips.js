import CheckIcon from 'lucide-react-native/icons/check';

import { colors } from '../theme';
import { Chip } from './Chip';
import { Row } from './Row';
import { toggleItem } from '../utils/arrays';

/** Selects any number of `options`. `value` is the array of selected values. */
export function ToggleChips({ label, options, value, onChange, color = colors.brand }) {
  return (
    <Row canWrap role="group" aria-label={label}>
      {options.map((option) => {
        const isChecked = value.includes(option.value);
        return (
          <Chip
            key={option.value}
            role="checkbox"
            aria-checked={isChecked}
            label={option.label}
            icon={isChecked ? CheckIcon : undefined}
            color={isChecked ? color : undefined}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        );
      })}
    </Row>
  );
}
