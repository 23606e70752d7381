import { FEAR, TREATMENT } from './wordClasses.js';

export const GENERAL_HEALTH_MATCHING = {
  safety_worries: {
    keywords: [
      `pancreatitis, gallstones, gallbladder, gastroparesis, stomach paralysis, thyroid cancer,
        horror stories, long term effects`,
      `news, article, headlines, risks, dangerous, safe long term, harm, damage + ${TREATMENT}, ${FEAR}`,
    ],
  },
  other_conditions: {
    keywords: [
      `diabetes, prediabetes, blood sugar, glucose, blood pressure, cholesterol, thyroid, fatty liver,
        insulin resistance, ibs, asthma, sleep apnea, sleep apnoea`,
    ],
  },
  intimacy: {
    keywords: [
      'libido, sex, intimacy, marriage, start dating',
      'relationship + partner, changed, different, strain',
    ],
  },
  smoking: {
    keywords: ['smoker, vaping, cigarettes, nicotine, quit smoking, stop smoking'],
  },
  minor_illness: {
    rank: 'priority',
    keywords: [
      'under weather, flu, covid, caught cold, head cold, sore throat, cough, virus, sniffles',
      'flu, covid, caught cold + workout, skip, rest, eat',
    ],
  },
  dry_skin: {
    rank: 'priority',
    keywords: ['acne, eczema', 'skin + dry, itchy, flaky, sensitive, spots, breaking out'],
  },
  health_news: {
    isGoodNews: true,
    rank: 'concern',
    keywords: [
      `blood pressure, cholesterol, bloods, blood test, labs, hba c + improved, pleased, normal range,
        back normal, back great, thrilled, delighted`,
      'not longer prediabetic, clinician pleased',
      'blood pressure, blood sugar, cholesterol, hba c + much better, come down',
      'cholesterol, hba c + dropped, normal, down',
    ],
  },
  other_symptom: {
    rank: 'priority',
    keywords: ['tingling, pins needles, palpitations, ringing ears, nosebleeds, blurry, tremor'],
  },
};
