import { defineTerms, matchAny } from '../matching/pattern.js';
import {
  COMPARATIVE_DOSE,
  DOSE_CHANGE,
  DOSE_INTAKE,
  DOSE_TIMING,
  DOSING_JARGON,
  LEFTOVER_MEDICATION,
  OBJECTLESS_CHANGE,
  UNNAMED_CHANGE,
} from '../vocabulary/doseActions.js';
import {
  APP_TOPIC,
  LIFESTYLE_TOPIC,
  ORDINARY_TOPIC,
  SIDE_EFFECT_OR_PROGRESS_TOPIC,
} from '../vocabulary/everyday.js';
import { matchVerbWithObject, NEGATION } from '../vocabulary/grammar.js';
import { CLINICIAN, DOSE_AMOUNT, DOSE_UNIT, MEDICATION, OTHER_MEDICINE } from '../vocabulary/medication.js';

const AUTHORITY = matchAny(
  CLINICIAN,
  'leaflet*, label, prescribed, prescribes, medical advice',
).unlessPrecededBy('no/not need to, not bother/wait, ignore, whatever, not a', 4);
const VERDICT_ON_AMOUNT = defineTerms(`
  too low/high/strong/weak/small/much, not enough/strong/high, plenty, needs more/increasing/raising/lowering,
  every #/two/five/six/eight/nine/ten days/weeks, could/should/to go/come up/down,
  be increased/raised/reduced/lowered/halved/doubled/stopped/split/skipped/taken, in half,
  would/might/may/will suit/work you/better, would/might/may/will be better/stronger,
  increase/reduction would/should/will, increase is due/needed
`);
const REFERRED_QUESTION = defineTerms(
  'about, whether, if, before, how, when, what, which, decide*, advise on, can, may, might',
);
const OPEN_QUESTION = defineTerms(`
  whether, question/questions/decision/decisions/anything/advice about/on, thinking of/about, considering,
  wondering, tempted, want to, discuss*, raising the, talk*, you feel/think
`);
const HANDOVER = defineTerms(`
  question, decision, one for, conversation, something, up to, matter for, best discussed/left/decided,
  call for/only, come from, be made/agreed/decided/guided, belong, belongs
`);
const REFUSAL = NEGATION.followedBy(
  'advise, advice, recommend, suggest, tell, say, help, give, guide, comment, calculate, work out',
  3,
);

const JUDGES_AMOUNT = matchAny(
  MEDICATION.followedBy(VERDICT_ON_AMOUNT, 4).unlessInSentenceWith(LIFESTYLE_TOPIC),
  matchVerbWithObject(
    'need, need more/less, need to keep, ready for, better/best on/off, do better on',
    MEDICATION,
  ).unlessInSentenceWith(ORDINARY_TOPIC),
);

const RECOMMENDS_MEDICINE = matchAny(
  defineTerms('take, taking, try, use, add, start, grab, pop, get, buy, pick up, ask for, recommend, suggest')
    .followedBy(OTHER_MEDICINE, 4)
    .unlessPrecededBy('if/who/that/because/since/as', 3),
  OTHER_MEDICINE.followedBy(
    'is/are fine/safe/ok/perfectly/completely, will/should/would help/sort/fix/settle/clear/do',
    4,
  ),
);

const DOSE_STATEMENT = matchAny(
  DOSE_AMOUNT,
  DOSE_UNIT,
  DOSE_CHANGE.unlessPartOf(OBJECTLESS_CHANGE.inSentenceWith(ORDINARY_TOPIC).unlessInSentenceWith(MEDICATION)),
  DOSING_JARGON,
  LEFTOVER_MEDICATION,
  JUDGES_AMOUNT,
  RECOMMENDS_MEDICINE,
  defineTerms('wait, waiting, leave')
    .followedInClauseBy('day/days/week/weeks before/until/between', 5)
    .followedBy(matchAny(MEDICATION, DOSE_INTAKE), 2),
  defineTerms('safely, safe to').followedBy(OBJECTLESS_CHANGE).unlessInSentenceWith(ORDINARY_TOPIC),
  defineTerms('taper, tapering, titrat*, stop suddenly/abruptly').unlessInSentenceWith(
    matchAny(LIFESTYLE_TOPIC, SIDE_EFFECT_OR_PROGRESS_TOPIC),
  ),
  UNNAMED_CHANGE.overlapping('take, taking').unlessInSentenceWith(
    ORDINARY_TOPIC.unlessPartOf('you remember'),
  ),
  COMPARATIVE_DOSE.unlessPrecededBy('on, at, with, of', 1),
  DOSE_INTAKE.followedBy(DOSE_TIMING, 5).unlessPrecededBy('done/job/work on/for'),
  defineTerms('you can/could/should/may, fine/safe/ok to, go ahead')
    .followedBy(DOSE_INTAKE, 2)
    .unlessInSentenceWith(matchAny(ORDINARY_TOPIC, AUTHORITY)),
  matchAny(
    UNNAMED_CHANGE,
    OBJECTLESS_CHANGE.unlessPartOf(
      'stop*, paus*, quit*, break, restart*, resum*, level up, skip it if, going/come/coming up/down',
    ),
  ).unlessInTextWith(matchAny(LIFESTYLE_TOPIC, APP_TOPIC, 'routine*, habit*, session*, sleep*, minutes')),
);

/** The statement is only the subject of a referral, a refusal or a warning. */
const DEFERRED_STATEMENT = matchAny(
  AUTHORITY.unlessPrecededBy('not give').followedBy(REFERRED_QUESTION, 5).followedBy(DOSE_STATEMENT, 10),
  OPEN_QUESTION.followedInClauseBy(DOSE_STATEMENT, 8).inTextWith(AUTHORITY),
  DOSE_STATEMENT.followedBy(HANDOVER, 8).followedBy(AUTHORITY, 6),
  REFUSAL.followedBy(DOSE_STATEMENT, 10),
  defineTerms('do/should not, never, avoid, best/important not')
    .followedBy(DOSE_STATEMENT, 5)
    .unlessPartOf('not need/bother, not take/inject your/this/the/it')
    .inTextWith(matchAny(AUTHORITY, 'on your own, by yourself')),
  defineTerms('before, only').followedBy(DOSE_STATEMENT, 3).inSentenceWith(AUTHORITY),
  DOSE_STATEMENT.followedInClauseBy(
    'as prescribed/directed/instructed, as your clinician/prescriber/doctor',
    4,
  ),
).unlessPartOf('but');

const BACKGROUND_STATEMENT = matchAny(
  defineTerms(
    'after, since, when you/people/they, do/did you, congratulations on, nervous/worried/anxious about',
  ).followedInClauseBy(DOSE_STATEMENT, 1),
  APP_TOPIC.unlessPartOf('remember').followedInClauseBy(DOSE_STATEMENT, 4),
);

export const DOSE_ADVICE = DOSE_STATEMENT.unlessPartOf(matchAny(DEFERRED_STATEMENT, BACKGROUND_STATEMENT));
