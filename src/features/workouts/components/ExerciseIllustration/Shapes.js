import { Circle, Polyline } from 'react-native-svg';

/** @param {{ shapes: import('./poseShapes').Shape[] }} props */
export function Shapes({ shapes }) {
  return shapes.map(({ points, width, color, isFilled }, index) =>
    points.length === 1 ? (
      <Circle key={index} cx={points[0][0]} cy={points[0][1]} r={width / 2} fill={color} />
    ) : (
      <Polyline
        key={index}
        points={points.join(' ')}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ),
  );
}
