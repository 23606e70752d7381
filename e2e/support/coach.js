/** Chromium logs this for a request that is offline or has an error status. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Uses the real clock, because the server's decides when a quota resets. */
async function openCoach(app) {
  await app.open({ now: null, demo: {} });
  await app.pressTab('Coach');
}

async function addKidneyDisease(app) {
  await app.pressTab('Today');
  await app.pressButton('Settings');
  await app.pressButton(/^Profile/);
  await app.pressCheckbox('Kidney disease');
  await app.pressButton('Save profile');
  await app.pressButton('Back');
  await app.pressTab('Coach');
}

async function sendMessage(app, text) {
  await app.fillField('Message', text);
  await app.pressButton('Send');
}

/** Exhausts a visitor's quota. */
async function sendVisitorMessages(app) {
  for (const [index, text] of ['Protein and water ideas', 'I missed a day', 'Thanks'].entries()) {
    await sendMessage(app, text);
    await app.getText(`${2 - index} of 3 left`).waitFor();
  }
}

module.exports = { addKidneyDisease, FAILED_REQUEST_PATTERN, openCoach, sendMessage, sendVisitorMessages };
