export const NEWS_MATCHING = {
  feeling_better: {
    rank: 'priority',
    isGoodNews: true,
    keywords: [
      `nausea, sickness, constipation, heartburn, headache, bloating, side effects, burps, reflux,
        tiredness + eased, settled, cleared, disappeared, much better, finally stopped, passed`,
      'symptomfree + first, finally, week, today',
      'not feeling sick, not nauseous, not constipated + anymore',
    ],
  },
  injection_done: {
    rank: 'concern',
    isGoodNews: true,
    keywords: [
      'injection + not bad, easy peasy, easier expected, easier thought, smoothly',
      'injection finished',
      'injection, needle + painless',
    ],
  },
  hard_news: {
    rank: 'occasion',
    keywords: [
      `bereaved, bereavement, laid off, redundant, redundancy, lost job, divorce, breakup, broke up,
        split up, marriage ending, widowed, miscarriage, grief, grieving, passed away`,
      `relative, partner, friend, dog, cat, pet + died, passed away, dying, funeral, buried, put down,
        put sleep, diagnosed, terminal, intensive care`,
      'lost relative, lost partner, lost dog, lost cat, partner left',
      'partner + separated, separating, affair',
    ],
  },
};
