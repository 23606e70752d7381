import { space } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

/** A titled paragraph, with optional controls as `children`. */
export function InfoCard({ icon, color, title, text, children }) {
  return (
    <Card>
      <Row gap={space.gap}>
        <IconTile icon={icon} color={color} />
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
      </Row>
      <Text variant="description">{text}</Text>
      {children}
    </Card>
  );
}
