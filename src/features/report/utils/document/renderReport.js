import { DEFAULT_UNITS, SEX_OPTIONS } from '@/features/profile/constants/options';
import { joinDetails } from '@/shared/utils/format';
import { formatMeasure } from '@/shared/utils/measures';
import { findOption } from '@/shared/utils/options';

import { formatReportDate, listKeyFigures } from '../describeReport';
import { html } from './html';
import {
  renderDoseSection,
  renderMedicationSection,
  renderSideEffectSection,
  renderWeightSection,
} from './sections';
import { STYLE_SHEET } from './styleSheet';

/** With more table rows than this, the side effects move to a second page. */
const MAX_SINGLE_PAGE_ROW_COUNT = 9;

function describePatient({ sex, birthYear, heightCm, unit, treatmentStartDate }) {
  return joinDetails([
    sex !== 'unspecified' && findOption(SEX_OPTIONS, sex).label,
    `Born ${birthYear}`,
    formatMeasure(heightCm, DEFAULT_UNITS[unit].heightUnit),
    treatmentStartDate && `Treatment since ${formatReportDate(treatmentStartDate)}`,
  ]);
}

/** The app never asks for a name, so the page has a line to write one on. */
function renderHeader({ profile, startDate, endDate, firstRecordDate }) {
  // Otherwise the weeks before the first record would read as weeks without a dose.
  const firstRecordNote =
    firstRecordDate > startDate && ` · Logs start on ${formatReportDate(firstRecordDate)}`;
  return html`<header>
    <div>
      <h1>GLP-1 progress report</h1>
      <p><b>${formatReportDate(startDate)} to ${formatReportDate(endDate)}</b>${firstRecordNote}</p>
    </div>
    <div class="muted end">
      <p class="name">Name ______________________________</p>
      <p>${describePatient(profile)}</p>
    </div>
  </header>`;
}

function renderKeyFigure({ label, value, detail }) {
  return html`<div>
    <p>${label}</p>
    <p><b>${value}</b></p>
    <small class="muted">${detail}</small>
  </div>`;
}

function renderFooter({ createdDate }) {
  return html`<footer>
    Made with Evenpace on ${formatReportDate(createdDate)} from the patient’s own logs, which are not
    verified. Evenpace does not diagnose, prescribe or recommend doses.
  </footer>`;
}

/**
 * @param {import('../createReport').Report} report
 * @returns {string} An HTML document of one or two pages that loads no other resource.
 */
export function renderReport(report) {
  const openingParts = [
    renderHeader(report),
    html`<section class="figures">${listKeyFigures(report).map(renderKeyFigure)}</section>`,
    renderMedicationSection(report),
    renderDoseSection(report),
    renderWeightSection(report),
  ];
  const closingParts = [renderSideEffectSection(report), renderFooter(report)];
  const isSinglePage =
    report.medicationPeriods.length + report.sideEffects.length <= MAX_SINGLE_PAGE_ROW_COUNT;
  const pages = isSinglePage ? [[...openingParts, ...closingParts]] : [openingParts, closingParts];

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Evenpace report</title>
        ${STYLE_SHEET}
      </head>
      <body>
        ${pages.map((parts) => html`<div class="page">${parts}</div>`)}
      </body>
    </html>`.markup;
}
