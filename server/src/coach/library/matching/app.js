import { TREATMENT } from './wordClasses.js';

export const APP_MATCHING = {
  estimates: {
    keywords: [
      `energy balance, estimate, bmr, resting rate, balance negative, exercise calories, minus number,
        negative number, number home screen, number dashboard`,
      'calories, balance + burn, burnt, accurate, calculate, eat back, trust, minus, negative',
      'calories + burn, burnt + app, many, accurate',
    ],
    relatedWords: 'balance burn accurate formula dashboard screen badge',
    examples: [
      'what does energy balance mean',
      'how accurate are the calories burned',
      'why is there a minus number on the home screen',
      'my watch shows a different figure',
      'how does the app work out what I burn',
    ],
  },
  targets: {
    keywords: [
      `target, goal + change, edit, adjust, lower, calculated, come, too high, too low, decide, update,
        custom, worked, low, high, unrealistic`,
      `target, goal + change, edit, adjust, lower, calculated, come, too high, too low, set + protein,
        water, calorie`,
      'metric, imperial, change units, switch units, switch kg, change kg, kg instead',
    ],
    examples: [
      'how do I change my targets',
      'where does my protein goal come from',
      'can I switch to pounds or stones',
      'my water target seems too high',
    ],
  },
  trend_line: {
    keywords: [
      'trend line, graph, chart, smoothed, trend',
      'trend + different, mean, match, calculated, higher, lower',
    ],
    examples: [
      'what is the line on my chart',
      'why is my trend different from the scale',
      'how do I read the graph',
    ],
  },
  logging: {
    keywords: [
      `log, entry, favourite meal, favorite meal, barcode, scan, wrong weight, wrong number, wrong date,
        logged wrong, entered wrong`,
      `log, record, enter, track, input, save + meal, food, water, weight, walk, workout, injection,
        side effects, homemade, recipe`,
      'delete, edit, undo, mistake, accidentally, remove + entry, logged, entered, meal, weight, typed',
      'add + meal, food, water, weight, walk + app, manually, yesterday',
      'add, enter, record, backdate + weigh, entry',
    ],
    examples: [
      'how do I log a meal',
      'I entered the wrong weight',
      'can I scan barcodes',
      'how do I record a homemade dish',
      'where do I add side effects',
      'how do I save a favourite',
    ],
  },
  reminders: {
    keywords: [
      'reminder, notification, alarm, alert, nudge',
      `reminder, notification + set, app, add, off, water, drink, ${TREATMENT}`,
      `remember + ${TREATMENT}`,
    ],
    relatedWords: 'ping',
    examples: [
      'how do I set a reminder',
      'can you nudge me to drink',
      'my notifications are not coming through',
      'help me remember my injection',
    ],
  },
  privacy: {
    keywords: [
      'privacy, private, data, confidential, passcode, app lock, lock app, gdpr, hipaa, anonymous',
      `messages, chat, conversation, logs, information, info, type, write + see, read, saved, stored, sell,
        sold, shared, safe, secure, access`,
      'employer, insurer + see, access, find out',
    ],
    relatedWords: 'share stored secure access employer',
    examples: [
      'who can see my data',
      'is this conversation private',
      'do you sell my information',
      'is anything shared with my employer or insurance company',
      'where are my logs stored',
      'does my doctor get to see what I write here',
    ],
  },
  data_transfer: {
    keywords: [
      `export, backup, restore, csv, new phone, sync, fitbit, apple watch, apple health, garmin,
        myfitnesspal, shotsy, another app, old app`,
      'data, logs, account, history + import, transfer, move, back up, delete, wipe, download, erase',
    ],
    examples: [
      'how do I move to a new phone',
      'can I export my logs',
      'does it connect to my watch',
      'how do I delete my account',
      'can I import from another app',
    ],
  },
  subscription: {
    keywords: [
      `pro, premium, subscription, subscribe, upgrade, free version, paid version, message limit,
        many messages, refund, paywall`,
      'app, pro + free, cost, pay, price, cancel, worth',
    ],
    examples: [
      'what do I get with Pro',
      'is the app free',
      'how do I cancel my subscription',
      'why are my messages limited',
    ],
  },
  about_coach: {
    keywords: [
      'bot, chatbot, robot, ai, chatgpt, human, real person, real doctor, qualified, app work, evenpace',
    ],
    examples: [
      'are you a real person',
      'what can you help with',
      'is this an AI',
      'how does this coach work',
    ],
  },
};
