import { parseVocabulary } from '../parseVocabulary.js';

export const SEVERE = parseVocabulary(`
  severe, excruciating, unbearable, agony, agonising, agonizing, extreme, worst, horrendous, horrific,
  crippling, searing, intolerable, intense, violent, vicious, fierce, brutal, terrible, horrible, awful,
  dreadful, unreal, insane, massive, sharp, stab, knife, knives, piercing, ripping, tearing, poker, scream,
  writhe, howl, groan, doubled over, bent double, bent over, curled, in a ball, fetal, foetal, out of 10,
  out of ten, labour, labor, childbirth, giving birth, so bad, really bad, very bad, real bad, like hell,
  thunderclap, explode, pancreatitis, lightning, projectile, uncontrollable, doom, tore, pouring, gushing
`);

export const MILD = parseVocabulary(`
  mild, mildly, slight, slightly, a little, a bit, bit of, minor, occasional, occasionally, sometimes,
  a touch, a tad, manageable, nothing major, nothing serious, now and then, brief, briefly, kinda, annoying
`);

export const RECOVERED = parseVocabulary(`
  fine, better, okay, ok, alright, settled, eased, cleared, recovered, resolved, improved, healed, all clear,
  otherwise, goes away, went away, controlled, stable
`);

export const SUDDEN = parseVocabulary(`
  sudden, suddenly, out of nowhere, out of the blue, in seconds, instantly, all at once, came on, come on,
  abruptly
`);

export const PERSISTENT = parseVocabulary(`
  constant, constantly, nonstop, non stop, relentless, persistent, continuous, worse, worsening, still,
  straight, not stop, not ease, not go away, not going away, not let up, not shift, not settle, not budge,
  over and over, all night, all day, all weekend, all morning, all afternoon, all evening
`);

export const SPREADING = parseVocabulary(`
  spread, radiate, shooting, creeping, through to, into my, down my, up into, round to, all over, everywhere,
  head to toe
`);

export const AT_REST = parseVocabulary(`
  at rest, sitting still, lying, laying, lie down, lie flat, in bed, propped, just sitting
`);

export const PRESENT = parseVocabulary(`
  now, right now, just now, tonight, today, this morning, this afternoon, this evening, minutes ago, mins ago,
  hour ago, currently, earlier today, rn
`);

export const RECENT_PAST = parseVocabulary('yesterday, last night, overnight, since, days ago, woke');

export const DISTANT_PAST = parseVocabulary(`
  years ago, months ago, years back, last year, decade, as a child, as a kid, as a teen, as a teenager,
  i used to, history, childhood, back in, twenties, thirties, teens, long ago, ages ago, when i was,
  last summer, last winter, last spring, as a toddler/baby
`);

export const HABITUAL = parseVocabulary(`
  usually, always, often, every, each, daily, whenever, mostly, tend, lately, regularly, nightly
`);

export const SHORT_PERIOD = parseVocabulary('second, sec, minute, min, hour, hr, h');

export const DAY = parseVocabulary('day, night, morning, evening, afternoon, weekend');

export const LONG_PERIOD = parseVocabulary('week, wk, fortnight, month, year, yr');

export const CALENDAR = parseVocabulary(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, weds, thu, thurs, fri,
  tomorrow, tmrw, january, february, april, june, july, august, september, october, november, december,
  spring, summer, autumn, winter
`);

export const NUMBER = parseVocabulary(`
  two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen,
  eighteen, twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety, hundred, dozen, several, few,
  couple, third, fourth, fifth
`);

export const TOTALITY = parseVocabulary(`
  all, whole, entire, everything, the lot, handful, bunch, loads, every single, full, completely
`);

export const LOW = parseVocabulary(`
  low, lo, lower, lowest, drop, crash, plummet, tank, dip, under, below
`);
