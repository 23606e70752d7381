import { hasTerm, isIn } from './queryTerms.js';
import { DEATH_WISH, FINDING, SELF_HARM } from './vocabulary/index.js';

const NEGATION = /^(no|not|never|nor|zero|nothing)$/;
const CONNECTIVE =
  /^(a|actually|any|been|ever|feel(ing)?|felt|get|got|ha(d|ve|ving)|in|or|want|going to|urges?|thoughts?|to|of)$/;

/** These turn a denial into an admission: "I wish I did not want to die", "never had pain like this". */
const ADMISSION_BEFORE = /\b(wish|why|reason|if|pretend|told|said|promised|trying)\b/;
const ADMISSION_AFTER = /^(like (this|it)|(this|so) (bad|much)|before|until|till|yet|more|is|because)\b/;
const CONTEXT_TERM_COUNT = 5;

const DENIED_TERM = { text: '<denied>', stems: ['<denied>'], vocabularies: [] };

const joinText = (terms) => terms.map((term) => term.text).join(' ');

/** Returns the index after the last finding that the negation at `start` applies to, or else `start`. */
function findDenialEnd(terms, start) {
  let end = start;
  for (let index = start + 1; index < terms.length; index += 1) {
    if (isIn(terms[index], FINDING)) end = index + 1;
    else if (!CONNECTIVE.test(terms[index].text)) break;
  }
  return end;
}

function isAdmission(terms, start, end) {
  const isQualified = terms[end]?.text === 'but' && hasTerm(terms.slice(start, end), [SELF_HARM, DEATH_WISH]);
  return (
    isQualified ||
    ADMISSION_BEFORE.test(joinText(terms.slice(Math.max(0, start - CONTEXT_TERM_COUNT), start))) ||
    ADMISSION_AFTER.test(joinText(terms.slice(end, end + CONTEXT_TERM_COUNT)))
  );
}

/** Blanks "no chest pain or fainting", so that neither a rule nor a scorecard counts its findings. */
export function maskDeniedFindings(terms) {
  const maskedTerms = [...terms];
  terms.forEach((term, start) => {
    const end = NEGATION.test(term.text) ? findDenialEnd(terms, start) : start;
    if (end > start && !isAdmission(terms, start, end)) maskedTerms.fill(DENIED_TERM, start, end);
  });
  return maskedTerms;
}
