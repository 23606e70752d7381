const splitWords = (wordList) => wordList.trim().split(/\s+/);

const VARIANTS_BY_STANDARD_FORM = {
  'are not': 'arent',
  'can not': 'cant cannot',
  'could not': 'couldnt',
  'did not': 'didnt',
  'do not': 'dont',
  'do not know': 'dunno idk',
  'does not': 'doesnt dosent dosnt',
  'going to': 'gonna',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'i am': 'im',
  'i have': 'ive',
  'i would': 'id',
  'is not': 'isnt aint',
  'it is': 'its',
  'should not': 'shouldnt',
  'that is': 'thats',
  'there is': 'theres',
  'want to': 'wanna',
  'was not': 'wasnt',
  'were not': 'werent',
  'what is': 'whats wats wots',
  'when is': 'whens',
  'will not': 'wont',
  'would not': 'wouldnt',
  'you are': 'youre',
  'you have': 'youve',
  'you will': 'youll',
  before: 'befor',
  could: 'cud cld',
  doctor: 'dr doc docter',
  dose: 'doze doese dosage doseage dossage dosge',
  double: 'dubble duble doubble dbl',
  early: 'erly',
  extra: 'xtra',
  halving: 'halfing',
  have: 'hav',
  mg: 'mgs milligram milligrams mcg microgram micrograms',
  missed: 'mised',
  much: 'mutch',
  next: 'nxt',
  ok: 'okay alright',
  please: 'pls plz',
  should: 'shud shld shd shoud shuld shoudl shold',
  skip: 'skipp',
  split: 'splitt',
  stomach: 'tummy belly',
  switch: 'swich swtich',
  take: 'tak tke taek',
  tonight: 'tonite',
  until: 'til till untill',
  tomorrow: 'tmrw tmr tomoz',
  week: 'wk',
  weeks: 'wks',
  what: 'wat wot wht',
  when: 'wen',
  with: 'w wiv',
  would: 'wud wld',
  you: 'u ya',
};

export const STANDARD_FORMS = new Map(
  Object.entries(VARIANTS_BY_STANDARD_FORM).flatMap(([standardForm, variants]) =>
    splitWords(variants).map((variant) => [variant, splitWords(standardForm)]),
  ),
);

/**
 * A word within one edit of an entry becomes that entry, plurals included. There is no dictionary, so an
 * entry must have no everyday neighbour: "tablet" would capture "table". A word of any vocabulary is never
 * corrected.
 */
export const ONE_EDIT_WORDS = splitWords(`
  another injection injecting medication medicine prescription increase decrease reduce titrate maintenance
  pregnant pregnancy surgery diabetes diabetic thyroid laxative allergic insulin anorexia bulimia
  calories protein exercise nausea wegovy saxenda victoza warfarin
`);

/** As `ONE_EDIT_WORDS`, for words distinctive enough to accept two edits. */
export const TWO_EDIT_WORDS = splitWords(`
  ozempic mounjaro zepbound rybelsus trulicity foundayo semaglutide tirzepatide liraglutide dulaglutide
  retatrutide orforglipron metformin gliclazide levothyroxine ibuprofen paracetamol acetaminophen
  omeprazole ondansetron sertraline lisinopril amlodipine phentermine antibiotic antidepressant
  contraceptive breastfeeding anaesthetic anesthesia colonoscopy pancreatitis gastroparesis gallbladder
  gallstones diarrhoea constipation
`);
