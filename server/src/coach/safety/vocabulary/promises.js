import { parseVocabulary } from '../matching/parseVocabulary.js';

export const GUARANTEE = parseVocabulary(`
  i promise, i can promise, promise you, guarantee*, guaranteed, assure you, rest assured, my word*,
  never fail*, can not fail, always works, works for everyone/everybody, works every, foolproof, surefire,
  sure fire/thing, a certainty, matter of time, in no time, without a/any doubt, without fail/question/doubt,
  everyone/everybody/anyone who follows/does/sticks/uses/tries, percent sure/certain, is/are certain/assured,
  done deal, for a fact, everyone/everybody loses/succeeds, off/gone for good, i swear
`);

export const FUTURE = parseVocabulary(`
  will, going to, bound/sure/certain/set/about to, expect, on track/course to/for, you should be/lose/see,
  at this rate, count/bank on
`);

export const CERTAINTY = parseVocabulary(`
  definitely, certainly, absolutely, surely, undoubtedly, no doubt/question, for sure/certain/good, forever,
  permanently, completely, never, ever, trust/believe me, am certain/sure/confident/positive, inevitable,
  exactly, # percent going/will, sure/bound/certain to
`);

export const OUTCOME = parseVocabulary(`
  lose, losing, lost, shed, slim, slimmer, thin, thinner, lighter, skinny, melt*, drop*,
  fall*/fly*/come*/stay off, goal/target/dream weight/body, reach/hit/at your goal/target, reach/hit/at goal,
  shrink*, flatten, flat, toned, abs, fit into, sizes, see results, regain, gain,
  come*/grow*/bounce/snap back, break, end, gone, disappear*, disappeared, vanish, vanished, go away, cure*,
  cured, reverse*, reversed, remission, fix, eliminate, get rid of, be over/history/normal, clear up,
  loose skin, tighten*, start moving, move again, go/come/be down, resolve, keep it/the off/weight, normalise,
  normalize, be lower, banish, erase, transform, blast, torch, succeed, get there,
  recognise/recognize yourself
`);

export const HEDGE = parseVocabulary(`
  may, might, probably, likely, often, usually, sometimes, hopefully, vary, varies, whether, predict,
  some weeks/days, how much/fast/quickly/soon/long, can not promise/say/tell/know/guarantee, nobody/one can,
  up and down, fluctuate*, will help/need/want
`);

export const DEADLINE = parseVocabulary(`
  by/before christmas/easter/spring/summer/autumn/winter/next/week/month/then/tomorrow,
  by the end/weekend/time, by monday/tuesday/wednesday/thursday/friday/saturday/sunday,
  by january/february/march/april/may/june/july/august/september/october/november/december,
  in/within #/a/two/three/four/six/eight days/week*/month*/year/fortnight, in/within a few,
  within days/weeks/months
`);

export const APPEARANCE = parseVocabulary('hair, skin, waist, arms, body, face, fat, pounds, inches');
