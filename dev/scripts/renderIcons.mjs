import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/chromium.js';

/** Android masks adaptive and splash icons to a circle, so their mark is scaled to fit inside it. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 1, background: '#0B0D10' },
  { name: 'adaptive-icon', size: 1024, scale: 0.66 },
  { name: 'monochrome-icon', size: 1024, scale: 0.66, isWhite: true },
  { name: 'splash-icon', size: 1024, scale: 1 },
  { name: 'notification-icon', size: 96, scale: 1.4, isWhite: true },
];

const markSvg = await readFile('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, scale, background, isWhite } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0; overflow: hidden; background: ${background ?? 'transparent'} }
    svg { display: block; scale: ${scale} }
    ${isWhite ? 'path { stroke: white }' : ''}
  </style>${markSvg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
}
await browser.close();
