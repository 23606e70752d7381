import { describeWeightChart } from '@/features/progress/utils/describeWeight';
import { layOutWeightChart } from '@/features/progress/utils/weightChartLayout';

import { html } from './html';

const PLOT = { width: 650, height: 140 };
const MARGIN = { top: 16, right: 50, bottom: 18, left: 10 };
const VIEW_BOX = [
  -MARGIN.left,
  -MARGIN.top,
  MARGIN.left + PLOT.width + MARGIN.right,
  MARGIN.top + PLOT.height + MARGIN.bottom,
].join(' ');
const AVERAGE_CHARACTER_WIDTH = 6;

/** SVG text has no `text-overflow`. */
function truncateLabel(label, width) {
  const characters = [...label];
  const maxLength = Math.floor(width / AVERAGE_CHARACTER_WIDTH);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : label;
}

function renderMark({ x, label, labelBox }) {
  const anchor = labelBox?.align === 'right' ? 'end' : 'start';
  return html`<g class="mark">
    <line x1="${x}" x2="${x}" y2="${PLOT.height}" />
    ${labelBox && html`<text x="${x}" y="-5" text-anchor="${anchor}">${truncateLabel(label, labelBox.width)}</text>`}
  </g>`;
}

function renderWeightTick({ y, label }) {
  return html`
    <line class="grid" x2="${PLOT.width}" y1="${y}" y2="${y}" />
    <text x="${PLOT.width}" y="${y}" dx="6" dy="4">${label}</text>
  `;
}

function renderDateTick({ x, label }) {
  return html`<text x="${x}" y="${PLOT.height}" dy="15" text-anchor="middle">${label}</text>`;
}

export function renderWeightChart({ weightPoints, medicationChanges, endDate, profile }) {
  const unit = profile.weightUnit;
  const layout = layOutWeightChart({ points: weightPoints, medicationChanges, endDate, unit, ...PLOT });
  const { points, weightTicks, dateTicks, marks } = layout;
  return html`<svg viewBox="${VIEW_BOX}" role="img" aria-label="${describeWeightChart(layout, unit)}">
    ${weightTicks.map(renderWeightTick)} ${dateTicks.map(renderDateTick)} ${marks.map(renderMark)}
    <polyline class="trend" points="${points.map(({ x, trendY }) => `${x},${trendY}`).join(' ')}" />
    ${points.map(({ x, y }) => html`<circle class="weigh-in" cx="${x}" cy="${y}" r="1.8" />`)}
  </svg>`;
}
