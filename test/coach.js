import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from './interactions';
import { advanceTime, renderApp } from './renderApp';

/** Takes the options of renderApp, and returns the services. */
export async function renderCoach(options) {
  const services = await renderApp(options);
  await pressTab('Coach');
  return services;
}

export async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function sendNumberedMessages(messageCount) {
  for (let number = 1; number <= messageCount; number += 1) await sendMessage(`Question ${number}`);
}

export function getDraft() {
  return screen.getByLabelText('Message').props.value;
}

export function listCoachRequests({ fakeServer }) {
  return fakeServer.listRequestBodies('POST /coach');
}

/** Delays the next coach request until the returned function is called. */
export function delayNextReply({ api }) {
  const { sendCoachMessage } = api;
  let resumeRequest;
  const delay = new Promise((resolve) => {
    resumeRequest = resolve;
  });
  jest
    .spyOn(api, 'sendCoachMessage')
    .mockImplementationOnce((body) => delay.then(() => sendCoachMessage(body)));

  return async function deliverReply() {
    setTimeout(resumeRequest);
    await advanceTime();
    await advanceTime();
  };
}
