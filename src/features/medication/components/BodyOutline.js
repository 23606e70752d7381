import { Circle, Path, Svg } from 'react-native-svg';

import { colors } from '@/shared/theme';

export const BODY_WIDTH = 240;
const BODY_HEIGHT = 296;

const TORSO_PATH =
  'M86 56H154Q168 56 168 72L165 150Q172 190 171 226V288Q171 296 163 296H136Q128 296 128 288L125 232Q120 224 115 232L112 288Q112 296 104 296H77Q69 296 69 288V226Q68 190 75 150L72 72Q72 56 86 56Z';
const ARMS_PATH = 'M76 70L48 130L34 196M164 70L192 130L206 196';

export function BodyOutline() {
  return (
    <Svg aria-hidden width={BODY_WIDTH} height={BODY_HEIGHT}>
      <Circle cx={120} cy={25} r={23} fill={colors.border} />
      <Path d={TORSO_PATH} fill={colors.border} />
      <Path
        d={ARMS_PATH}
        stroke={colors.border}
        strokeWidth={28}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={120} cy={164} r={2.5} fill={colors.textFaint} />
    </Svg>
  );
}
