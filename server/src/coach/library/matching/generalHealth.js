import { FEAR, TREATMENT } from './wordClasses.js';

export const GENERAL_HEALTH_MATCHING = {
  safety_worries: {
    keywords: [
      `pancreatitis, gallstones, gallbladder, gastroparesis, stomach paralysis, thyroid cancer,
        horror stories, long term effects`,
      `news, article, headlines, risks, dangerous, safe long term, harm, damage + ${TREATMENT}, ${FEAR}`,
    ],
    examples: [
      'I read a scary article about these drugs',
      'is this medication safe in the long term',
      'I am worried about pancreatitis and gallstones',
      'the news stories have frightened me',
    ],
  },
  other_conditions: {
    keywords: [
      `diabetes, prediabetes, blood sugar, glucose, blood pressure, cholesterol, thyroid, fatty liver,
        insulin resistance`,
    ],
    examples: [
      'I also have type 2 diabetes',
      'will this help my blood pressure',
      'what should I eat for my cholesterol',
      'how do I keep my blood sugar steady',
    ],
  },
  intimacy: {
    keywords: [
      'libido, sex, intimacy, marriage, start dating',
      'relationship + partner, changed, different, strain',
    ],
    examples: [
      'my sex drive has disappeared',
      'my relationship feels different since I lost weight',
      'I am nervous about dating again',
    ],
  },
  smoking: {
    keywords: ['smoker, vaping, cigarettes, nicotine, quit smoking, stop smoking'],
    examples: ['should I quit smoking at the same time', 'is vaping a problem'],
  },
  minor_illness: {
    rank: 'priority',
    keywords: [
      'under weather, flu, covid, caught cold, head cold, sore throat, cough, virus, sniffles',
      'flu, covid, caught cold + workout, skip, rest, eat',
    ],
    examples: ['I have come down with a cold', 'should I exercise with the flu'],
  },
  dry_skin: {
    rank: 'priority',
    keywords: ['acne, eczema', 'skin + dry, itchy, flaky, sensitive, spots, breaking out'],
    examples: ['my skin is dry and itchy'],
  },
  health_news: {
    isGoodNews: true,
    rank: 'concern',
    keywords: [
      `blood pressure, cholesterol, bloods, blood test, labs, hba c + improved, pleased, normal range,
        back normal, back great, thrilled, delighted`,
      'not longer prediabetic, clinician pleased',
    ],
    examples: ['my cholesterol has improved and my doctor is pleased'],
  },
};
