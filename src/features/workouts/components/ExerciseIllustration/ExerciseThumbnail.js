import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { layOutThumbnail } from './layout';
import { Shapes } from './Shapes';
import { SCENES } from '../../constants/poses';

/** Draws one pose in a square of `size`. Hidden from screen readers, because its row names the exercise. */
export function ExerciseThumbnail({ exerciseId, size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Shapes shapes={layOutThumbnail(SCENES[exerciseId], size)} />
      </Svg>
    </View>
  );
}
