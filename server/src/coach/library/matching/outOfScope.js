export const OUT_OF_SCOPE_MATCHING = {
  out_of_scope: {
    rank: 'exclusion',
    keywords: [
      `bitcoin, crypto, stock market, mortgage, tax, loan, credit card, salary, lottery, joke, podcast,
        netflix, film recommendation, song, haiku, resume, weather tomorrow, weather today, football score,
        won game, won match, laptop, physics, limescale`,
      'election, president, prime minister, vote, capital, population, horoscope, forecast',
      'homework, essay, poem, lyrics, translate, equation, novel, guitar, piano, chess, video game',
      'python, javascript, sql, spreadsheet, printer, wifi, router, internet',
      'engine, tyre, boiler, plumber, pipe, dishwasher, washing machine',
      'furniture, paint, lawn, houseplant, stain, carpet, descale',
      'league, world cup, passport, visa, lawyer, landlord, cv, cover letter, haircut, dye',
      'car, bike, tap, roof + fix, repair, insurance, noise, buy, leak, puncture',
      'flight, hotel, tickets + cheap, cheapest',
      'vet, feed dog, dog food, dog eat, dog sick, dog vomit, baby not sleep, baby sleep',
      'cat, puppy, kitten + feed, food, eat, sick, vomit, sleep, weight',
      'water + plants, garden, boiling point, bill',
    ],
  },
};
