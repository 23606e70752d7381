import { MAX_FILE_MEGABYTES } from './limits';

export const FILE_PROBLEM_TEXTS = {
  too_large: {
    title: 'That file is too large',
    message: `Evenpace opens files up to ${MAX_FILE_MEGABYTES} MB. Export a shorter date range and import each part.`,
  },
  unreadable: {
    title: 'We couldn’t open that file',
    message: 'If it’s in cloud storage, download it to this phone and try again.',
  },
  not_text: {
    title: 'Save it as CSV first',
    message:
      'Open the file in Excel, Numbers or Google Sheets, choose Save As or Export, and pick CSV (UTF\u20118). ' +
      'If it’s a ZIP, unzip it and choose a CSV file inside.',
  },
  empty: {
    title: 'That file is empty',
    message: 'Export it from your other app again, then choose the new copy.',
  },
  no_header: {
    title: 'We couldn’t find your entries',
    message:
      'The file needs a row of headings in English, with “Date” and one of “Weight”, “Calories” or “Shot”.',
  },
  no_rows: {
    title: 'That file has only headings',
    message: 'Export it again, with a date range that includes your entries.',
  },
};
