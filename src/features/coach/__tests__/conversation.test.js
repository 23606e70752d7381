import { act, screen } from '@testing-library/react-native';

import { activeSessionStore } from '@/features/workouts/store';
import { signInAsFree } from '@test/accounts';
import { delayNextReply, getDraft, listCoachRequests, renderCoach, sendMessage } from '@test/coach';
import { doublePressButton, fillField, pressButton, pressTab } from '@test/interactions';
import { advanceTime, restartApp } from '@test/renderApp';

async function restartOnCoach(services, options) {
  await restartApp(services, options);
  await pressTab('Coach');
}

function listSentTexts(services) {
  return listCoachRequests(services).map((request) => request.text);
}

describe('thread', () => {
  it('answers a starter prompt and shows the messages left', async () => {
    await renderCoach({ prepare: signInAsFree });

    await pressButton('Progress feels slow');

    expect(screen.getByLabelText(/^Coach: Small steps count/)).toBeOnTheScreen();
    expect(screen.getByText('9 left today')).toBeOnTheScreen();
  });

  it('shows the message and the typing state while the request is in flight', async () => {
    delayNextReply(await renderCoach());

    await sendMessage('Hello');

    expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coach is typing')).toBeOnTheScreen();
  });

  it('sends once on a double tap', async () => {
    const services = await renderCoach();
    await fillField('Message', 'Hello');

    await doublePressButton('Send');

    expect(listSentTexts(services)).toEqual(['Hello']);
    expect(getDraft()).toBe('');
  });

  it('offers a prompt again after its request failed', async () => {
    const services = await renderCoach();
    await sendMessage('Hello');
    services.fakeServer.failNextRequest('POST /coach', 'internal_error');
    await pressButton('I missed a day');

    await pressButton('I missed a day');

    expect(screen.getByLabelText('You: I missed a day')).toBeOnTheScreen();
  });

  it('keeps messages under their date across a restart', async () => {
    const services = await renderCoach();
    await sendMessage('Hello');

    await restartOnCoach(services, { now: '2027-01-12T09:00' });

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
  });

  it('stays empty when a reply arrives after the conversation was cleared', async () => {
    const services = await renderCoach();
    await sendMessage('Hello');
    const deliverReply = delayNextReply(services);
    await sendMessage('Tell me more');

    await pressButton('Clear conversation');
    await deliverReply();

    expect(screen.getByText('How can I help?')).toBeOnTheScreen();
    expect(getDraft()).toBe('');
  });
});

describe('reply actions', () => {
  async function renderReplyWithAction(action) {
    const { api } = await renderCoach();
    const usage = { count: 1, limit: 3, resetsAt: null };
    jest.spyOn(api, 'sendCoachMessage').mockResolvedValue({ text: 'Try this.', actions: [action], usage });
    await sendMessage('Hello');
  }

  it.each([
    ['log_meal', 'Log a meal', 'Add meal'],
    ['add_water', 'Add water', 'Add water'],
    ['log_movement', 'Log movement', 'Add movement'],
    ['check_in', 'Check in', 'Daily check-in'],
    ['start_workout', 'Choose a workout', 'Workouts'],
    ['view_trend', 'See my trend', 'Progress'],
    ['add_reminder', 'Add a reminder', 'Add reminder'],
  ])('opens the screen of %s', async (action, label, expectedTitle) => {
    await renderReplyWithAction(action);

    await pressButton(label);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the player on a lighter workout for start_lighter_workout', async () => {
    await renderReplyWithAction('start_lighter_workout');

    await pressButton('Start a lighter workout');

    expect(screen.getByText(/^Exercise 1 of/)).toBeOnTheScreen();
    expect(activeSessionStore.getRecords()).toMatchObject([{ isLighter: true }]);
  });
});

describe('draft', () => {
  it('is kept, and not sent, after reconnecting and restarting', async () => {
    const services = await renderCoach();
    act(() => services.network.setIsOnline(false));
    await sendMessage('Hello');

    act(() => services.network.setIsOnline(true));
    await advanceTime(60_000);
    await restartOnCoach(services);

    expect(getDraft()).toBe('Hello');
    expect(listSentTexts(services)).toEqual([]);
  });

  it('is kept when the app is killed during the request', async () => {
    const services = await renderCoach();
    delayNextReply(services);
    await sendMessage('Hello');

    await restartOnCoach(services);

    expect(getDraft()).toBe('Hello');
  });

  it('keeps both a failed message and the text typed during its request', async () => {
    const services = await renderCoach();
    services.fakeServer.failNextRequest('POST /coach', 'internal_error');
    const deliverReply = delayNextReply(services);
    await sendMessage('Hello');
    await fillField('Message', 'One more thing');

    await deliverReply();

    expect(screen.getByText('Coach couldn’t answer')).toBeOnTheScreen();
    expect(getDraft()).toBe('Hello\nOne more thing');
  });

  it('is kept when the session has expired', async () => {
    const { fakeServer } = await renderCoach({ prepare: signInAsFree });
    fakeServer.endAllSessions();
    await sendMessage('Hello');

    await pressButton('Close');

    expect(screen.getByText('Sign in again to keep talking')).toBeOnTheScreen();
    expect(getDraft()).toBe('Hello');
  });

  it('is kept, with an error, when it is over the length limit', async () => {
    const services = await renderCoach();

    await sendMessage('a'.repeat(1001));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That’s 1 character too long. Shorten it to 1,000 to send it.',
    );
    expect(getDraft()).toHaveLength(1001);
    expect(listSentTexts(services)).toEqual([]);
  });

  it('is not replaced by the missed-dose prompt, which is sent once', async () => {
    const services = await renderCoach({ now: '2027-01-14T09:00' });
    await fillField('Message', 'Half a thought');
    await pressTab('Today');

    await pressButton('Ask the coach: I missed a day');
    await pressTab('Today');
    await pressTab('Coach');

    expect(listSentTexts(services)).toEqual(['I missed a day']);
    expect(getDraft()).toBe('Half a thought');
  });
});
