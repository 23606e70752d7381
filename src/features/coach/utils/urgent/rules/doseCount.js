import { ANY_WORD, defineTerms, matchAll, matchAny } from '../matching/pattern';
import { EVERYDAY_SUBJECT } from '../vocabulary/context';
import { MEDICATION, PAST_INTAKE } from '../vocabulary/medication';

/** Any other word after a quantity says that it counts something else: "3 headaches", "a third walk". */
const OTHER_UNIT = ANY_WORD.unlessPartOf(
  'one, and, so, i, by, today, tonight, yesterday, this, last, just, already',
);
const DOSE_NUMBER = matchAny(
  defineTerms('# mg/units/clicks').unlessFollowedBy(EVERYDAY_SUBJECT, 1),
  defineTerms('#').unlessFollowedBy(OTHER_UNIT).unlessPrecededBy('at, week, day').unless(EVERYDAY_SUBJECT),
);
const COUNT = defineTerms('two, three, four, five, 2, 3, 4, 5');

const EXCEEDS_PRESCRIPTION = DOSE_NUMBER.precededBy(PAST_INTAKE, 1)
  .greaterThan(
    DOSE_NUMBER.precededBy('dose/prescription is, prescribed, supposed/meant to, usually, normally', 2),
  )
  .unless('moved/went/gone/stepped up');

const COUNTS_SEVERAL_DOSES = matchAny(
  COUNT.followedBy('x/times #, lots of, doses, shots, jabs, pens, injection')
    .followedBy('in/inside me/him/her, in my system/body', 2)
    .unlessFollowedBy('so far'),
  defineTerms('a third/fourth/fifth')
    .precededBy(PAST_INTAKE)
    .unlessFollowedBy(OTHER_UNIT)
    .unless(EVERYDAY_SUBJECT),
);

const EMPTIED_MULTIDOSE_CONTAINER = matchAll(
  PAST_INTAKE.followedBy('whole/entire/full thing, all of it, it all, the lot', 1).unlessNear(
    EVERYDAY_SUBJECT,
    4,
  ),
  matchAny('weeks/months/month worth, multidose, multi dose', COUNT.followedBy('doses')),
);

/** A dosing error that only the numbers reveal, with no word for a mistake. */
export const EXCESS_DOSE_COUNT = matchAll(
  MEDICATION,
  matchAny(EXCEEDS_PRESCRIPTION, COUNTS_SEVERAL_DOSES, EMPTIED_MULTIDOSE_CONTAINER),
);
