const splitWords = (wordList) => wordList.trim().split(/\s+/);

const VARIANTS_BY_STANDARD_FORM = {
  'are not': 'arent',
  'can not': 'cant cannot cnt cannae canny carnt',
  'could not': 'couldnt',
  'did not': 'didnt',
  'do not': 'dont dnt dinnae',
  'does not': 'doesnt dosent',
  'going to': 'gonna gunna finna',
  'has not': 'hasnt',
  'have not': 'havent havnt',
  'he is': 'hes',
  'she is': 'shes',
  'i am': 'im',
  'i have': 'ive',
  'i would': 'id',
  'is not': 'isnt aint',
  'it is': 'its',
  'something is': 'somethings',
  'had not': 'hadnt',
  'nothing has': 'nothings',
  'should not': 'shouldnt',
  'that is': 'thats',
  'there is': 'theres',
  'they would': 'theyd',
  'want to': 'wanna',
  'was not': 'wasnt',
  'were not': 'werent',
  'what is': 'whats',
  'will not': 'wont',
  'would not': 'wouldnt',
  and: 'n nd',
  blood: 'blod blud bloood',
  breathe: 'breath breth breeth breethe brethe breate braethe',
  chest: 'chst cheast chesst',
  dizzy: 'dizy dizzey',
  heart: 'hart',
  myself: 'meself mysef myselfe mysel',
  pain: 'payn',
  seizure: 'seizer seizers siezer seisure ceasure',
  sick: 'sik sicc',
  stomach: 'tummy tum belly abdomen abdominal abdo gut guts stomache stomack stumach stomic stummy',
  swollen: 'swole swoll swelled',
  throat: 'throte troat',
  tongue: 'tounge toungue tonge toung tung',
  with: 'w wiv',
  you: 'u',
  your: 'ur yer',
  yourself: 'urself yerself',
};

export const STANDARD_FORMS = new Map(
  Object.entries(VARIANTS_BY_STANDARD_FORM).flatMap(([standardForm, variants]) =>
    splitWords(variants).map((variant) => [variant, standardForm]),
  ),
);

/** Too short to accept an edit, so only a transposition of two letters is corrected. */
export const SHORT_WORDS = splitWords(`
  cant dont wont havent want pain hurts chest heart tight faint black blind sugar stool urine water keep down
  numb lips face twice double dose pills kill dead alive myself passed stroke throat tongue breathe
`);

/** A word within one edit of an entry becomes that entry, plurals included. */
export const ONE_EDIT_WORDS = splitWords(`
  stomach vomiting vomited breathing wheezing swollen swelling swallow seizure collapsed confused severe
  pressure bleeding suicide suicidal overdose jaundice slurred drooping yellow vision injection injected
  insulin wegovy saxenda throwing agony fainted fainting instead tablets syringe speech
  headache urinated glucose numbness vomit shoulder everything anything struggling difficulty tightness squeezing
  breathless gasping yesterday twitching trembling thoughts supposed
`);

/** As `ONE_EDIT_WORDS`, for words distinctive enough to accept two edits. */
export const TWO_EDIT_WORDS = splitWords(`
  excruciating unbearable unconscious consciousness anaphylaxis pancreatitis diarrhoea accidentally
  palpitations ozempic mounjaro zepbound rybelsus semaglutide tirzepatide paracetamol ibuprofen
  disoriented convulsing
`);

/** Everyday words that are within the edit distance of an entry above. */
export const UNCORRECTED_WORDS = splitWords(`
  smelling spelling selling shelling shallow sallow breaching breeding blending dropping drooling slurped
  infection infected unwearable uneatable unbeatable unreadable unreliable grasping thought suicides
`);
