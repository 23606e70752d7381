import { PERSON, TREATMENT } from './wordClasses.js';

export const MINDSET_MATCHING = {
  motivation: {
    rank: 'concern',
    keywords: [
      `not feeling week, not feeling today, motivation, unmotivated, demotivated, want quit, feel quitting,
        ready quit, close quitting, well quit, discouraged, disheartened, fed up, not bothered, pointless,
        burnt out, burned out, burnout, pep talk, encouragement, willpower, losing steam, momentum,
        throw towel, failure, failing, mojo, novelty, enthusiasm, defeated, cheer up, inspire, rut,
        worth effort, daunting, lost drive, lost interest, losing faith, doubting, not worth, stay positive,
        stay focused, stay committed, impatient, patience, quit, losing hope`,
      'feels impossible, too hard, never ending + everything, journey, kg, lose, anymore',
    ],
  },
  low_mood: {
    rank: 'concern',
    keywords: [
      `down day, low day, hopeless, worthless, burden, despair, not care anymore, not see point, sad,
        feel down, feel low, mood, depressed, crying, cried, tearful, teary, weepy, miserable, unhappy,
        not happy, feel flat, emotionally numb, feel empty, blah, feel meh, blues, dumps, irritable, grumpy,
        cranky, moody, snappy, snapping, angry, emotional, joy, bad day, rough day, hard day, awful day,
        anhedonia, not enjoy anymore, not feels fun, not pleasure, not enjoy, apathetic, gloomy, glum, funk,
        feel depressed`,
    ],
  },
  stress: {
    keywords: [
      `stress, anxious, anxiety, overwhelmed, panicky, relax, calm, unwind, overthinking, meditation,
        mindfulness, frazzled, tense, switch off, breathing exercise, pressure work, deadlines, mind racing,
        wound up, not cope, edge`,
    ],
  },
  body_image: {
    rank: 'concern',
    keywords: [
      `body image, mirror, reflection, not recognise, not recognize, feel fat, feel big, feel huge, ugly,
        self conscious, self esteem, confidence, insecure, not see difference, not see change, look same,
        dysmorphia, identity, swimsuit, bikini, not feel different, not feel thinner, not look different`,
      `body, look, photos, pictures + hate, ashamed, uncomfortable, embarrassed, stranger, accept, love,
        cried, horrified`,
      'feel fat, feel huge, feel big, not see difference, look same + lose, kg, size',
      'feel + big, fat, huge + lost kg',
      'feel + same person, big person, fat person',
    ],
  },
  comparison: {
    rank: 'concern',
    keywords: [
      `compare, comparison, jealous, envious, tiktok, instagram, reddit, facebook, social media,
        feel behind, influencers, transformations, friend lost, relative lost, partner lost, colleague lost,
        people losing, everyone losing, others losing, everyone better`,
      `${PERSON} + lose, results + faster, twice, double, quicker, better, same time, loads, online`,
      'started after, started same, started before, started together + lose, ahead, results',
      `work better + ${PERSON}`,
      `jealous, envious + ${PERSON}`,
      `${PERSON} + started, same + down kg, lost kg`,
    ],
  },
  stigma: {
    rank: 'concern',
    keywords: [
      `stigma, judged, judgement, judgmental, judgy, easy out, shortcut, feel cheating, fraud, secret,
        nosy, criticise, disapprove`,
      `${PERSON} + cheating, comments, remarks, noticing, opinion, gossip, too thin, too skinny, lazy,
        digs, snide, rude, find out, against`,
      `${TREATMENT} + cheating, ashamed, shame, embarrassed, guilty, admit, hide`,
      `${PERSON} + ask + lose, weight, ${TREATMENT}, secret, eating, questions`,
      `admit, explain, disclose, confess, lie + ${PERSON}, date`,
      `${PERSON} + not earned, not count, willpower, discipline, shortcut, unnatural`,
      `lying, truth, owe + ${PERSON}`,
      `${TREATMENT} + date, secret, private`,
    ],
  },
  support: {
    keywords: [
      `lonely, feel alone, isolated, not support, support group, unsupportive, nobody understands,
        not understands, buddy, left out, community, wish someone, someone talk, nobody talk,
        accountability partner, not friends, find people, meet others`,
      `${PERSON} + support, sabotage, push, pressure, offended, insists, piling, forcing, nagging, seconds,
        upset, lost enough, ordering, tempting, offering, waving`,
      'partner, family, friends + not supportive, not support',
    ],
  },
  success: {
    isGoodNews: true,
    keywords: [
      `new record, day streak, week streak, made day, grinning, smiling, beaming, ecstatic, woop, whoop,
        hooray, delighted, stoked, proud, feel great, feel good, feel amazing, feel fantastic, feel better,
        feel much better, good week, great week, great day, good news, small win, big win, victory, nsv,
        milestone, chuffed, thrilled, pleased, excited, happy, smashed, nailed, yay, woohoo, over moon,
        non scale victory, personal record, pb, celebrate win, achievement, not believe`,
      'managed, finished, completed, finally + workout, stairs, first, walk, goal, target, mile',
      'first time + today, years, managed, hit, walked, ran, workout, whole',
      'hit, met, reached + goal, target + today, row, first, week',
      `hit, met, reached, smashed + protein goal, water goal, protein target, water target, step goal +
        today, days, first time, finally, week`,
      `hit, met, reached, smashed, managed, finished, completed, walked, ran, logged + first time,
        days row, whole week, days straight, week straight + protein, water, goal, target, steps, workout,
        food, miles, k`,
      'stairs, hill + not stopping, not out breath, not puffing, not winded, first time',
      'ran, played, climbed, chased + not puffed, not out breath, first time',
      'first workout + finished, completed',
      'first, week + workout + finished',
      'smashed, nailed, crushed + goal, target, workout, steps, protein, water',
      'enjoyed, loved + workout, gym, class + today',
    ],
  },
  weight_milestone: {
    isGoodNews: true,
    keywords: [
      `lost inches, lost kg, down kg, kg down, kg off, kg lighter, dropped kg, first kg, onederland,
        lowest weight, halfway goal`,
      'scale, weight + finally moved, lowest, lightest',
      'not longer obese',
      'plateau, stall + broke, broken, finally over',
      'reached, hit + goal weight, target weight',
    ],
  },
  self_kindness: {
    rank: 'concern',
    keywords: [
      `journal, journaling, self compassion, self talk, inner critic, affirmations, gratitude,
        negative thoughts, mindset, beating up, forgive`,
      'relationship food + healthy, healthier, better, improve, heal',
    ],
  },
};
