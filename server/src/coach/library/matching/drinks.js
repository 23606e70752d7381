export const DRINK_MATCHING = {
  hydration: {
    keywords: [
      `water, hydration, dehydrated, thirsty, thirst, sip, liquids, hot weather, heatwave, many glasses,
        many litres, many cups, many ounces, glasses day, litres, liters, avoid drinking`,
      `water, drink + enough, forget, remember, much, many, intake, struggle, litres, ounces, oz, gallon,
        goal, target, bottle, spread, ml, glass, increase, up, hard, behind, tricks`,
      'pee, urine, wee + dark, yellow, colour, color, night',
      'drink + not, day, work, evening, night, habit, trouble, hard, easier, better, full, meals',
    ],
  },
  water_alternatives: {
    rank: 'concern',
    keywords: [
      'liquid iv, herbal tea, juice, electrolytes, sports drink, cordial, coconut water',
      `water + plain, hate, boring, gag, taste, gross, flavour, flavor, besides, instead, alternatives,
        interesting, nicer, tastier, jazz, add, apart, not face, not stomach, sloshy`,
      'count + water, hydration, tea, coffee, milk, squash, soup',
      'count + tea, coffee, milk, squash, soup + water, hydration',
      'water + sick, nauseous, queasy, bloated',
      'drinks + good, options, ideas, healthy, hot, alternatives, instead, besides',
    ],
  },
  fizzy_drinks: {
    keywords: [
      `fizzy, soda, coke, cola, pepsi, sparkling, carbonated, seltzer, soft drinks, diet drinks, lemonade`,
      'fizzy, sparkling, soda, carbonated + water, bloating, burps, worse',
    ],
  },
  caffeine: {
    keywords: [
      `coffee, caffeine, espresso, latte, cappuccino, decaf, energy drinks, red bull, green tea, drink tea,
        cups tea, matcha, cuppa, cold brew`,
      `coffee, caffeine, latte, tea + jittery, jitters, stomach, cut, too much, cups, taste, dehydrate,
        finish, anymore, off`,
    ],
  },
  alcohol: {
    rank: 'concern',
    keywords: [
      `alcohol, wine, beer, cider, cocktail, booze, drunk, tipsy, hangover, hungover, pub, pints, prosecco,
        champagne, vodka, gin, whisky, whiskey, tequila, rum, margarita, happy hour, few drinks,
        couple drinks, night out, sober, glass red, glass white, glass fizz, nightcap, mocktail, lager,
        dry january`,
      'drink + friends, wedding, party, socially, weekend, bar, saturday, friday, stag, hen, birthday',
      'alcohol, wine, beer + drink, glass, allowed, safe, calories',
      'drink + hit hard, straight head, stronger',
      'stop drinking, quit drinking, teetotal',
      'drink + holiday, vacation + safe, allowed, cocktail',
    ],
  },
  warm_drinks: {
    rank: 'concern',
    keywords: ['warm drink, hot drink, bedtime drink, warm milk, hot chocolate, cocoa, bovril, chamomile'],
  },
  frequent_urination: {
    rank: 'concern',
    keywords: [
      `pee, wee, weeing, peeing, urinate, bladder + constantly, often, night, time, hour, loads, much, day`,
      'toilet + water, drinking',
    ],
  },
};
