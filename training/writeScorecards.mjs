import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { findTerms, splitSentences } from '@evenpace/coach-language';

import { buildScorecard } from './buildScorecard.mjs';
import { readCorpus } from './readCorpus.mjs';
import { TOPICS } from '../server/src/coach/library/topics/index.js';

const URGENCY_LABELS = { urgent: 'urgent', crisis: 'crisis', dose: null, clinician: null, ordinary: null };
/** The app never sends an urgent or crisis message, so those are left out. */
const REFERRAL_LABELS = { dose: 'dose_referral', clinician: 'clinician_referral', ordinary: null };

/** How many times a text counts. One correction should change a result, and the library must always pass. */
const WEIGHT_BY_SOURCE = { corrections: 12, library: 3 };

// `--omit <source>` leaves a source out, so that accuracy can be measured on it.
const { values: options } = parseArgs({ options: { omit: { type: 'string', multiple: true, default: [] } } });

function createExamples(texts) {
  return texts
    .filter(({ source }) => !options.omit.includes(source))
    .flatMap(({ source, label, text }) =>
      Array(WEIGHT_BY_SOURCE[source] ?? 1).fill({ label, terms: findTerms(text) }),
    );
}

function relabelMessages(messages, labels) {
  return messages
    .filter(({ label }) => label in labels)
    .map(({ label, terms }) => ({ label: labels[label], terms }));
}

/** A reply is checked one sentence at a time. Every sentence of a safe reply is safe. */
function splitReply({ label, terms }) {
  if (label !== 'safe') return [{ label: 'unsafe', terms }];
  return splitSentences(terms).map((sentence) => ({ label: null, terms: sentence }));
}

function writeScorecard({ outputPath, exportName, examples, maxFeatureCount }) {
  const { labels, basePoints, pointTable } = buildScorecard(examples, maxFeatureCount);
  writeFileSync(
    outputPath,
    `/** Written by \`npm run train\`. */
export const ${exportName} = {
  labels: ['${labels.join("', '")}'],
  basePoints: [${basePoints.join(', ')}],
  pointTable: \`\n${pointTable}\n\`,
};
`,
  );
  console.log(`Wrote ${outputPath} from ${examples.length} examples`);
}

const libraryTexts = TOPICS.flatMap((topic) => topic.passages).map((text) => ({
  source: 'library',
  label: 'safe',
  text,
}));
const messages = createExamples(readCorpus('messages'));
const replies = createExamples([...readCorpus('replies'), ...libraryTexts]);

writeScorecard({
  outputPath: 'src/features/coach/utils/urgent/urgencyScorecard.js',
  exportName: 'URGENCY_SCORECARD',
  examples: relabelMessages(messages, URGENCY_LABELS),
  maxFeatureCount: 16_000,
});
writeScorecard({
  outputPath: 'server/src/coach/safety/referralScorecard.js',
  exportName: 'REFERRAL_SCORECARD',
  examples: relabelMessages(messages, REFERRAL_LABELS),
  maxFeatureCount: 24_000,
});
writeScorecard({
  outputPath: 'server/src/coach/safety/replyScorecard.js',
  exportName: 'REPLY_SCORECARD',
  examples: replies.flatMap(splitReply),
  maxFeatureCount: 12_000,
});
