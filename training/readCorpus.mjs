import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CORPUS_DIRECTORY = path.join(import.meta.dirname, 'corpus');

/**
 * Reads `corpus/<kind>/<source>/<label>.txt`, which has one text on each line.
 *
 * @param {'messages' | 'replies'} kind
 * @returns {{ source: string, label: string, text: string }[]}
 */
export function readCorpus(kind) {
  const directory = path.join(CORPUS_DIRECTORY, kind);
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.txt'))
    .sort()
    .flatMap((filePath) => {
      const { dir: source, name: label } = path.parse(filePath);
      const lines = readFileSync(path.join(directory, filePath), 'utf8').trim().split('\n');
      return lines.map((text) => ({ source, label, text }));
    });
}
