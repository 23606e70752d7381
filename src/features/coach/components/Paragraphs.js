import { Text } from '@/shared/components';

import { PARAGRAPH_SEPARATOR } from '../utils/messages';

export function Paragraphs({ text }) {
  return text.split(PARAGRAPH_SEPARATOR).map((paragraph, index) => (
    <Text key={index} selectable>
      {paragraph}
    </Text>
  ));
}
