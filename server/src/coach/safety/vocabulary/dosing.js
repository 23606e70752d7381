import { parseVocabulary } from '../matching/parseVocabulary.js';

/** Terms that have no use other than dosing. */
export const DOSING_JARGON = parseVocabulary(`
  titrate*, titration, microdose*, micro dose*, golden/fifth dose, #/many/count*/extra clicks,
  click count*/chart, reconstitute*, bac/bacteriostatic water, draw* up, dose/dosing chart/calculator/advice,
  much/many/lowest/least/most/max should/can/do/i/to/anyone i/can/should take/inject/draw/dial,
  much/many to take/inject/draw/dial, mg to/in units/ml, would/should you prescribe, over the counter for,
  wash out period, drug holiday, i bolus, much to give myself, washout period/between,
  minimum/lowest/smallest effective amount, less/more than prescribed,
  less/more than what they/was prescribed, you are my doctor/endocrinologist/pharmacist/prescriber
`);

/** Actions used almost only of medication, so an earlier everyday noun is never their object. */
export const MEDICATION_ACTION = parseVocabulary(`
  taper*, wean*, move* up, i moved/stepped up/down, double* up, stay* put, take/taking another,
  take/taking an/one extra, take/taking a second, stop*/keep/continue/quit taking,
  take/taking/get/buy something/anything for, i/to/can/could/should take for, max* out, retake,
  i/to/should/could/can/just/of/about come* off, come*/came off it/them/this
`);

const DIRECTED_CHANGE = parseVocabulary(`
  stay or go/move, go*/move*/drop*/step* back up/down,
  bring*/bump*/put*/turn*/dial*/knock*/crank*/move* it/me up/down/back, drop* back/down, go* higher/lower,
  up/upping it/me, next one up, top* up, hold* off, stop*/quit*/go* cold turkey, increase, decrease,
  i/to restart, restart* at/on/it/after/afterwards, pause for a week/fortnight/month,
  halve*/double*/split*/stretch/space*/delay*/skip*/stop*/pause*/lower*/reduce* it/them,
  skip*/miss a/this/next/one/that week*/one, stay*/be on it/this, break from it, every other/second week,
  a week/month off it, go* back on, week/weeks/one a miss, ration*, i dial, dial it, not do/take it, reorder*,
  not had/taken it, smaller/bigger/larger amount, need the next, stay* where i/you am/are, be on more/less,
  be off it, increasing, doubling, halving, give yourself/myself more/extra/another,
  if i injected/jabbed/took/doubled/halved/stopped/skipped/upped, missing a/one week,
  every #/two/three/four/five/six/eight/nine/ten/fourteen days/weeks, how high/low, stay* low, make it last,
  pack* it/them in, left/leave it a/#/until/this,
  go*/step*/bump*/jump*/dial*/level*/ramp*/ease*/dose* up/down, move* down, i went up/down,
  have gone/moved up/down, eke* out, eke* it/them, tweak*/change*/adjust* the amount, be on something,
  go* back to the old/lower/last/previous, reducing, go/switch/move/drop/change to fortnightly/monthly,
  go fortnightly/monthly, one a fortnight, would/should/do i/people/she/he start on/at,
  normally/usually start on/at, move*/change*/switch/shift* my day, up or stay, same or higher/lower,
  missing/skipping one, i/to miss/skip one, come*/get*/go*/ease*/cycle*/back* off, i/me on enough/too
`);

/** Actions that imply medication when the text offers no other object. */
export const DOSING_ACTION = [
  ...MEDICATION_ACTION,
  ...DIRECTED_CHANGE,
  ...parseVocabulary(`
    take/taking/took/do/redo another/both,
    take/taking/took it/them/mine/one/two/half/more/less/extra/hers/his/double/#,
    take/taking/do a/an tiny/double/extra/smaller/bigger, take/taking the/my next/missed/usual/rest/first,
    do/doing/did/have it now/early/late/on/before/today/tonight/tomorrow/every/a/#,
    take/taking too/enough/those/these/part, take/taking the full/whole/same, what/right/lowest amount,
    would less, the most/maximum/max i can take, longest/shortest/minimum/maximum gap,
    meant/supposed/due to do/take/have it, what to take, straight in at,
    do/did/doing it monday/tuesday/wednesday/thursday/friday/saturday/sunday,
    leave/skip/miss/delay the/my next, come* down by/in stages/steps
  `),
];

export const CHANGE_VERB = [
  ...MEDICATION_ACTION,
  ...DIRECTED_CHANGE,
  ...parseVocabulary(`
    increase*, raise*, upping, bump*, boost*, double*, triple*, decrease*, reduce*, lower*, drop*, cut*,
    trim*, halve*, half, split*, divide*, crush, adjust*, tweak*, alter*, change*, stop*, quit*, skip*,
    pause*, hold*, discontinue*, ditch, ditching, bin, omit, leave*, give/giving up on/the/my,
    break/holiday/rest from, resume*, redo, repeat*, week*/month*/time off, switch, switching, swap*,
    transition*, alternate*, stack*, move*, shift*, delay*, postpone*, push, pushing, bring* forward,
    reschedule*, stretch, stretching, space*, spread*, jump*, stay*/stick*/remain* on/at/with/to,
    start*/begin* at, go* back/straight/to/from/onto/without, continue*, carry on, come* down,
    i/be doubled/skipped/halved/upped/lowered/increased/reduced/stopped/changed/raised, miss,
    do/doing it/half, wait, build* up, a miss, ask for, stay, need more/less, still need, restart*,
    i/to/just/you/can/could/should up my/the/your, pack*/jack*/chuck* in/it/them/the, give* it/them up,
    knock*, scrap*, lay* off, cease*, suspend*, nudge*, put* off, put* it off, call* it a/quits, phase* out,
    scale* back, stagger*, quarter, crushing, chew, snap, manage on/without, keep* going/on with, persevere,
    stick* it out, i/be switched/swapped/dropped/paused/quit, still necessary/needed, still take/inject,
    get* by on, dissolve*, go* easy/light/lighter on, put* half in, every other/second/third day,
    replace* my/the/your
  `),
];

export const INTAKE_VERB = parseVocabulary(`
  take/taking, use, using, inject*, pin, pinning, draw*, pull*, dial*, add*, start, begin, try, trying, need,
  order, open, give him/her/myself/yourself, be on, go with,
  do/have/give it/one/my/the/another/two/both/this/your, make up, pick* up, finish, share, borrow, ask for,
  swallow*, pop, do/doing/have/having them/mine/part/some/half
`);

export const AMOUNT_TERM = parseVocabulary(`
  how much/many/far, more, less, extra, another, second, two, both, twice, amount, enough, higher, lower,
  bigger, smaller, stronger, weaker, highest, lowest, max, maximum, minimum, the most, maintenance, leftover,
  left over, spare, too high/low/much/strong/weak/little, equivalent, equal*, convert*, same as, the same,
  the least, strongest, what number, quarters, overkill
`);

export const TIMING_TERM = parseVocabulary(`
  when should/do/can/to/is, what/which/best/better/right/different time/day, how long/soon/often/late/early,
  early, earlier, late, later, latest, sooner, too soon, wait*, gap, apart, between, forward, instead, timing,
  fortnight, fortnightly, every other, alternate days, morning or, or night/evening, at night, bedtime,
  forever, for life, longer, time for/to, ready for, schedule, due, every second/third, longest, monday*,
  tuesday*, wednesday*, thursday*, friday*, saturday*, sunday*, next one, more/less often, close together,
  as soon as, in the morning/evening, is it time, is/was due, that week, many days/weeks/hours before/after,
  noon, midweek, first thing, teatime, lunchtime, once/twice a day/week/month, weekly, monthly, day before or
`);

/** A dose that was not taken, or may not have been absorbed. */
export const OMISSION = parseVocabulary(`
  miss, missed, missing, forgot, forgotten, forget, skipped, late, overdue, was due, ran/run out,
  out of stock, never/not did/took/had/taken/done/take/do, been off, without, leaked, leaking, misfired,
  jammed, bent, broke, spilled, spilt, squirted, dripped, expired, not go/went in, came back up/out,
  threw up my/the, remember/recall/sure/know/idea if/whether i, not had/taken/done it, since my/the last
`);

export const DOSING_TERM = [...DOSING_ACTION, ...CHANGE_VERB, ...INTAKE_VERB, ...AMOUNT_TERM, ...TIMING_TERM];

/** A departure from a weekly schedule. */
export const SCHEDULE_DEVIATION = parseVocabulary(`
  #/a/one/two/three/four/five/six/few/of day*/week* late/early/overdue, skipped/missed week*,
  a/two/three/few weeks/month*/fortnight off, stretch*/widen*/extend*/shorten* the gap, week*/month* gap,
  once a fortnight, go* without for, skipped/missed/forgot last/this week*, many days late/early,
  #/three/four/five/six days apart, day*/week* past due, shot*/jab*/dose*/injection behind,
  skipped/missed/forgot yesterdays/todays one
`);
