import { TREATMENT } from './wordClasses.js';

export const APP_MATCHING = {
  estimates: {
    keywords: [
      `energy balance, estimate, bmr, resting rate, balance negative, exercise calories, minus number,
        negative number, number home screen, number dashboard`,
      'calories, balance + burn, burnt, accurate, calculate, eat back, trust, minus, negative',
      'calories + burn, burnt + app, many, accurate',
    ],
  },
  targets: {
    keywords: [
      `target, goal + change, edit, adjust, lower, calculated, come, too high, too low, decide, update,
        custom, worked, low, high, unrealistic`,
      `target, goal + change, edit, adjust, lower, calculated, come, too high, too low, set + protein,
        water, calorie`,
      'target, goal + raise, increase, reduce, set + app, settings',
    ],
  },
  trend_line: {
    keywords: [
      'trend line, graph, chart, smoothed, trend',
      'trend + different, mean, match, calculated, higher, lower',
    ],
  },
  logging: {
    keywords: [
      'log, entry, favourite meal, favorite meal, barcode, scan',
      'log, record, enter, track, input, save + meal, food, water, weight, walk, workout, side effects',
      'add + meal, food, water, weight, walk + app, manually, yesterday',
      'log, record + side effects, symptoms, nausea, mood',
    ],
  },
  reminders: {
    keywords: [
      'reminder, notification, alarm, alert, nudge',
      `reminder, notification + set, app, add, off, water, drink, ${TREATMENT}`,
      `remember + ${TREATMENT}`,
    ],
  },
  privacy: {
    keywords: [
      'privacy, private, data, confidential, passcode, app lock, lock app, gdpr, hipaa, anonymous',
      `messages, chat, conversation, logs, information, info, type, write + see, read, saved, stored, sell,
        sold, shared, safe, secure, access`,
      'employer, insurer + see, access, find out',
    ],
  },
  data_transfer: {
    keywords: [
      `export, backup, restore, csv, new phone, sync, fitbit, apple watch, apple health, garmin,
        myfitnesspal, shotsy, another app, old app`,
      'data, logs, account, history + import, transfer, move, back up, delete, wipe, download, erase',
    ],
  },
  subscription: {
    keywords: [
      `pro, premium, subscribe, upgrade, free version, paid version, message limit, many messages, refund,
        paywall`,
      'app, pro + free, cost, pay, price, cancel, worth',
      'subscription + cancel, app, cost, manage, price',
    ],
  },
  about_coach: {
    keywords: [
      'bot, chatbot, robot, ai, chatgpt, human, real person, real doctor, qualified, app work, evenpace',
    ],
  },
  editing_entries: {
    rank: 'concern',
    keywords: [
      'backdate, duplicate, typo, wrong weight, wrong number, wrong date, forgot log',
      'delete, edit, undo, remove, fix, correct, change + entry, logged, entered, typed, weigh',
      'delete, edit, undo, remove + meal, weight, water, workout, injection, lunch, dinner, breakfast',
      'logged, entered, typed, recorded, tapped + wrong, twice, mistake, accidentally',
      'log, add, enter + yesterday, yesterdays, previous day, past day',
    ],
  },
  estimating_food: {
    rank: 'concern',
    keywords: [
      `log, track, count, guess, estimate, calculate + homemade, home cooked, recipe, restaurant, buffet,
        takeaway, shared, half, portion, sauce, oil, raw, not label`,
      'guess, estimate, eyeball + calories, food, portions',
      'weigh food, food scale, kitchen scale, worth logging, weighing everything',
    ],
  },
  app_settings: {
    keywords: [
      `settings, dark mode, dark theme, light mode, widget, font, text size, offline, metric, imperial,
        kilojoules, language`,
      'change, switch, set, show, wrong, edit + units, height, kg, ounces, oz, profile, age',
      'text, writing + bigger, larger, small',
      'hide, turn off + calories, number',
      'ring, icon, badge + mean, screen, app',
    ],
  },
  app_problem: {
    rank: 'concern',
    keywords: [
      'glitch, app bug',
      `app, screen, timer, scanner + crash, freezes, frozen, broken, not working, not open, not load,
        stuck, bug, error`,
      'entry, log, data, history, streak + disappeared, vanished, not showing, not saved',
    ],
  },
  account: {
    rank: 'concern',
    keywords: [
      'password, account, login, sign out, log out, email address',
      'two people, second profile + app, phone, log',
    ],
  },
  medication_records: {
    rank: 'priority',
    keywords: [
      `${TREATMENT} + history, update app, change app, settings`,
      `log, record, mark, update, track + ${TREATMENT}`,
      'side, site, thigh + last time, inject last, track, record, note',
    ],
  },
  coach_feedback: {
    keywords: [
      'not helpful, unhelpful, not listening, not asked, not understand answer, not answer question',
      'answer, reply + shorter, useless, rubbish, wrong, simpler, generic, too long',
    ],
  },
};
