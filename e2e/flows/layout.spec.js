const { expect, test } = require('../support/test');

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 216;

test.use({ viewport: SMALL_PHONE });

/** A browser has no system text size, so this doubles all text, without the limits that titles have on a phone. */
function doubleTextSize(page) {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll('[dir="auto"]')];
    const styles = elements.map((element) => ({ ...getComputedStyle(element) }));
    elements.forEach((element, index) => {
      element.style.fontSize = `calc(2 * ${styles[index].fontSize})`;
      element.style.lineHeight = `calc(2 * ${styles[index].lineHeight})`;
    });
  });
}

test('reaches every meal field and Save with 200% text in the space above a keyboard', async ({
  app,
  page,
}) => {
  await app.open({ demo: {} });
  await app.pressButton('Add meal');
  await app.getControl('button', 'Save meal').waitFor();

  await doubleTextSize(page);
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });

  const controls = [
    ...['Name', 'Calories', 'Protein', 'Carbs', 'Fat'].map((label) => app.getControl('textbox', label)),
    app.getControl('radio', 'Snack'),
    app.getControl('button', /^Date, /),
    app.getControl('button', /^Time, /),
    app.getControl('switch', 'Save as favourite'),
    app.getControl('button', 'Save meal'),
  ];
  for (const control of controls) {
    await control.scrollIntoViewIfNeeded();
    await expect(control).toBeInViewport({ ratio: 0.9 });
  }
});
