import { parseTimeCell } from './dateCells';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a over UTF-16 code units. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

/**
 * Returns an id that depends on what a row says, and not on its position, its formatting or the device's
 * time zone. Stored records hold these ids, so the format must stay the same between app versions.
 */
export function createContentId({ date, timeText, values }) {
  const content = [parseTimeCell(timeText)?.time, ...values].join('|');
  return `import:${date}:${hashText(content.toLowerCase())}`;
}
