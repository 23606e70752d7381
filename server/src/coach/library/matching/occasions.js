import { FOOD, HEALTH, NAMED_FOOD } from './wordClasses.js';

export const OCCASION_MATCHING = {
  eating_out: {
    rank: 'concern',
    keywords: [
      `restaurant, eating out, dining, meal out, dinner out, lunch out, out dinner, out lunch, out meal,
        out eat, takeaway, takeout, fast food, drive thru, menu, buffet, brunch, date night, curry, sushi,
        pizza, burger, mcdonalds, kfc, subway, chipotle, nandos, steakhouse, tapas, carvery, chippy, kebab,
        taco, cafe, team lunch, team dinner, work dinner, pub lunch, pub meal, wagamama, wetherspoons,
        greggs, wendys, panera, olive garden, diner, doordash, deliveroo, chick fil, taco bell, burger king,
        dominos, five guys, pret, harvester, toby, applebees, chilis, ihop, dunkin, food court, bistro,
        ramen, pho, doggy bag, taqueria, dim sum, hibachi, panda express, whataburger, popeyes,
        waffle house, tim hortons`,
      `indian, chinese, thai, italian, mexican, japanese, steak + ${FOOD}, order, place, tonight, choose,
        friends, pick, options, booked`,
      'dinner, meal, lunch + client, business, friends, date, invited, booked, anniversary, order',
      'order + restaurant, steakhouse, menu, pub, indian, chinese, italian, takeaway',
      `order + ${NAMED_FOOD}, place, restaurant`,
    ],
  },
  celebrations: {
    rank: 'occasion',
    keywords: [
      `christmas, xmas, thanksgiving, easter, eid, diwali, passover, hanukkah, halloween, festive, party,
        wedding, birthday, celebration, bbq, barbecue, cookout, potluck, gathering, social events +
        ${HEALTH}, cake, buffet, coming, enjoy, plan, weekend, saturday, manage, next`,
      `holiday season, holidays coming, christmas dinner, thanksgiving dinner, christmas party,
        thanksgiving, potluck, bbq, barbecue, cookout, family gathering, christmas, xmas, easter,
        super bowl, game day, tailgate, braai`,
    ],
  },
  travel: {
    rank: 'occasion',
    keywords: [
      `holiday, vacation, vacay, trip, cruise, abroad, inclusive, camping, jet lag, time zones, away week,
        away weekend, long haul, caravan, resort, staycation, conference, work trip, weekend away,
        city break`,
      `travel, holiday, vacation, trip, cruise, flight, flying, plane, airport, hotel, road trip, away work
        + ${HEALTH}, security, pack, buffet`,
      'flying, flight, plane + next week, tomorrow, next month, soon, long',
      'travel + work, week, month, prepare, home, family',
      `spain, france, italy, greece, portugal, mexico, florida, disney, tenerife, vegas, europe, away +
        weeks, fortnight, ten days, next month + ${HEALTH}, enjoy`,
      `holiday, vacation, cruise, trip, inclusive, spain, abroad, eating out + not gaining,
        not coming back, not putting, not undoing, not ruining`,
      'not coming back + heavier, kg',
      'visiting, staying + family, relatives, laws + weeks, week, fortnight',
      'booked week, booked fortnight, booked holiday, booked weekend + fun, enjoy, undoing, track',
      'center parcs, butlins, villa, lodge, airbnb, honeymoon, disney, ski trip',
      'spain, france, italy, greece, portugal, mexico, florida, tenerife + weeks, fortnight, ten days',
    ],
  },
  weekends: {
    rank: 'concern',
    keywords: [
      `weekend + hard, harder, hardest, fall apart, track, struggle, undo, routine, downfall, weekdays,
        good week, ruin, wrong, worst, derail, fine, sabotage, structure`,
      'friday night, weekend + week, weekdays + window, wrong, apart, pot',
      'weekend + off plan, blow, overeat, drift, stay track, eat',
      'weekends, weekdays + struggle, hardest, problem',
    ],
  },
  religious_fasting: {
    rank: 'concern',
    keywords: [
      'ramadan, lent, yom kippur, iftar, suhoor',
      'ramadan, religious, church, faith + fast, fasting',
    ],
  },
};
