import { describeScheduleTiming, getRoutineOption } from '@/features/medication/utils/describe';
import {
  formatCount,
  formatNumber,
  formatSignedNumber,
  joinDetails,
  MISSING_FIGURE,
} from '@/shared/utils/format';
import { formatMeasure, formatMeasureChange } from '@/shared/utils/measures';

import { describeDoseCounts, formatReportDate } from '../describeReport';
import { html } from './html';
import { renderWeightChart } from './weightChart';

// Table rows never wrap, so these limits keep a report of any period within two pages.
const MAX_MEDICATION_ROW_COUNT = 10;
const MAX_SIDE_EFFECT_ROW_COUNT = 30;
const MAX_LISTED_DATE_COUNT = 6;

const MEDICATION_COLUMNS = [
  { title: 'Medication', widthPercent: 34 },
  { title: 'Strength', widthPercent: 26 },
  { title: 'From', widthPercent: 14 },
  { title: 'To', widthPercent: 14 },
  { title: 'Doses taken', widthPercent: 12 },
];

const SIDE_EFFECT_COLUMNS = [
  { title: 'Side effect', widthPercent: 34 },
  ...['Days', 'Mild', 'Moderate', 'Severe'].map((title) => ({ title, widthPercent: 13 })),
  { title: 'Last logged', widthPercent: 14 },
];

function renderSection({ title, note, content }) {
  return html`<section>
    <div class="heading">
      <h2>${title}</h2>
      <small class="muted">${note}</small>
    </div>
    ${content}
  </section>`;
}

function renderTable(columns, rows) {
  const renderHeading = ({ title, widthPercent }) => html`<th style="width: ${widthPercent}%">${title}</th>`;
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <tr>
      ${columns.map(renderHeading)}
    </tr>
    ${rows.map(renderRow)}
  </table>`;
}

function renderOmittedCount(omittedCount, noun) {
  return omittedCount > 0 && html`<p class="muted">Not shown: ${formatCount(omittedCount, noun)}.</p>`;
}

function describeWeights({ weightPoints, profile: { startWeightKg, weightUnit } }) {
  const describePoint = ({ kg, date }) => `${formatMeasure(kg, weightUnit)} (${formatReportDate(date)})`;
  const changeKg = weightPoints.at(-1).kg - startWeightKg;
  const changePercent = (changeKg / startWeightKg) * 100;
  const changeText = `${formatMeasureChange(changeKg, weightUnit)} (${formatSignedNumber(changePercent, 1)}%)`;
  return joinDetails([
    weightPoints.length > 1 && `First ${describePoint(weightPoints[0])}`,
    `Last ${describePoint(weightPoints.at(-1))}`,
    `${changeText} from a start weight of ${formatMeasure(startWeightKg, weightUnit)}`,
  ]);
}

export function renderWeightSection(report) {
  const hasWeights = report.weightPoints.length > 0;
  return renderSection({
    title: `Weight (${report.profile.weightUnit})`,
    note:
      hasWeights &&
      'Dots: weigh-ins, sampled in long periods. Line: trend. Dashes: change of medication or strength.',
    content: hasWeights
      ? [html`<p>${describeWeights(report)}</p>`, renderWeightChart(report)]
      : html`<p>No weigh-ins in this period.</p>`,
  });
}

function describeSchedule(schedule) {
  if (!schedule) return 'Paused';
  return joinDetails([
    schedule.name,
    schedule.doseStrength,
    getRoutineOption(schedule).label,
    describeScheduleTiming(schedule),
  ]);
}

export function renderMedicationSection({ activeSchedule, medicationPeriods }) {
  const rows = medicationPeriods
    .slice(-MAX_MEDICATION_ROW_COUNT)
    .map((period) => [
      period.name ?? 'Not recorded',
      period.strength ?? 'Not recorded',
      formatReportDate(period.startDate),
      formatReportDate(period.endDate),
      period.doseCount > 0 ? formatNumber(period.doseCount) : 'None logged',
    ]);
  return renderSection({
    title: 'Medication and strength',
    note: rows.length > 0 && 'The first row can start before this period.',
    content: [
      html`<p><b>Current schedule:</b> ${describeSchedule(activeSchedule)}</p>`,
      rows.length > 0 && renderTable(MEDICATION_COLUMNS, rows),
      renderOmittedCount(medicationPeriods.length - rows.length, 'earlier row'),
    ],
  });
}

function renderDoseDates(label, dates) {
  const listedDates = dates.slice(-MAX_LISTED_DATE_COUNT).reverse();
  const omittedCount = dates.length - listedDates.length;
  const text = joinDetails([
    ...listedDates.map(formatReportDate),
    omittedCount > 0 && `${formatNumber(omittedCount)} earlier`,
  ]);
  return text && html`<p><span class="muted">${label}:</span> ${text}</p>`;
}

export function renderDoseSection(report) {
  return renderSection({
    title: 'Doses in this period',
    note: 'Missed means scheduled, but not logged as taken or skipped.',
    content: [
      html`<p><b>${describeDoseCounts(report)}</b></p>`,
      renderDoseDates('Skipped', report.doseDates.skipped),
      renderDoseDates('Missed', report.doseDates.missed),
    ],
  });
}

function listSideEffectCells({ label, dayCount, dayCountBySeverity: { mild, moderate, severe }, lastDate }) {
  const formatDayCount = (count) => (count > 0 ? formatNumber(count) : MISSING_FIGURE);
  return [label, ...[dayCount, mild, moderate, severe].map(formatDayCount), formatReportDate(lastDate)];
}

export function renderSideEffectSection({ sideEffects, checkinDayCount }) {
  const rows = sideEffects.slice(0, MAX_SIDE_EFFECT_ROW_COUNT).map(listSideEffectCells);
  return renderSection({
    title: 'Side effects',
    note: `From check-ins on ${formatCount(checkinDayCount, 'day')}. A day counts once, at its highest severity.`,
    content: [
      rows.length > 0 ? renderTable(SIDE_EFFECT_COLUMNS, rows) : html`<p>None logged in this period.</p>`,
      renderOmittedCount(sideEffects.length - rows.length, 'other side effect'),
    ],
  });
}
