const { readFile } = require('node:fs/promises');

const { expect, test } = require('../support/test');

const PDF_PAGE_PATTERN = /\/Type \/Page\b/g;

async function openReport(app, demo) {
  await app.open({ demo });
  await app.pressTab('Progress');
  await app.pressButton('Clinician report');
}

/** The preview downloads the HTML that a phone would print. */
async function downloadReportHtml(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Share PDF')]);
  return readFile(await download.path(), 'utf8');
}

test('12 weeks', async ({ app }) => {
  await openReport(app, {});
  await app.captureScreen('report');
  await app.scrollBy(1000);
  await app.captureScreen('report-contents');
});

test('first day, and a failure to share', async ({ app }) => {
  app.allowedConsolePatterns.push(/Disk full/);
  await openReport(app, { dayCount: 1, unit: 'imperial' });
  await app.page.evaluate(() => {
    globalThis.evenpaceDev.services.files.sharePdf = () => Promise.reject(new Error('Disk full'));
  });
  await app.pressButton('Share PDF');
  await app.scrollBy(1000);
  await app.captureScreen('report-error');
});

test('the PDF of 12 weeks is one page', async ({ app, context }) => {
  await openReport(app, {});
  const html = await downloadReportHtml(app);
  const printPage = await context.newPage();
  await printPage.setContent(html);

  for (const format of ['A4', 'Letter']) {
    const pdf = await printPage.pdf({ format, path: `build/screenshots/report-${format}.pdf` });

    expect(pdf.toString('latin1').match(PDF_PAGE_PATTERN)).toHaveLength(1);
  }
});
