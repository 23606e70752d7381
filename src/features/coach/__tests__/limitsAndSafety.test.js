import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signInAsFree, signInAsPro } from '@test/accounts';
import { delayNextReply, getDraft, renderCoach, sendMessage, sendNumberedMessages } from '@test/coach';
import { fillField, pressButton } from '@test/interactions';
import { advanceTime, resumeAppAt } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

const URGENT_TEXT = 'I have chest pain';
const URGENT_TITLE = 'Get urgent medical care now';
const NEXT_MIDNIGHT = '2027-01-12T05:00:00.000Z';

describe('limits', () => {
  it('removes the Create account prompt at sign-in, and keeps the draft', async () => {
    const services = await renderCoach();
    await sendNumberedMessages(4);

    await act(() => signInAsFree(services));
    await advanceTime();

    expect(screen.queryByRole('button', { name: 'Create account' })).not.toBeOnTheScreen();
    expect(getDraft()).toBe('Question 4');
  });

  it('keeps the draft behind the paywall', async () => {
    const { fakeServer } = await renderCoach({ prepare: signInAsFree });
    fakeServer.failNextRequest('POST /coach', 'free_limit_reached', NEXT_MIDNIGHT);
    await sendMessage('Hello');

    await pressButton('Close');

    expect(getDraft()).toBe('Hello');
  });

  it('opens the paywall at the free limit, also when Pro has ended while the app was open', async () => {
    const { fakeServer, subscriptions } = await renderCoach({ prepare: signInAsPro });
    await subscriptions.setProExpiry('2027-01-01T00:00:00.000Z');
    fakeServer.failNextRequest('POST /coach', 'free_limit_reached', NEXT_MIDNIGHT);

    await sendMessage('Hello');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeOnTheScreen();
  });

  it('shows the reset time at the Pro limit', async () => {
    const { fakeServer } = await renderCoach({ prepare: signInAsPro });
    fakeServer.failNextRequest('POST /coach', 'pro_limit_reached', NEXT_MIDNIGHT);

    await sendMessage('Hello');

    expect(screen.getByText(/^You can send more tomorrow from 12:00\sAM/)).toBeOnTheScreen();
    expect(screen.getByText('0 left today')).toBeOnTheScreen();
  });

  it('removes the limit notice after the reset time', async () => {
    const { fakeServer } = await renderCoach({ prepare: signInAsPro });
    fakeServer.failNextRequest('POST /coach', 'pro_limit_reached', NEXT_MIDNIGHT);
    await sendMessage('Hello');

    await resumeAppAt('2027-01-12T07:00');

    expect(screen.queryByText('No messages left today')).not.toBeOnTheScreen();
  });
});

describe('urgent message', () => {
  it('is answered offline, with the crisis line', async () => {
    const { network } = await renderCoach();
    act(() => network.setIsOnline(false));

    await sendMessage(URGENT_TEXT);

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/call or text 988/)).toBeOnTheScreen();
  });

  it('replaces the Create account prompt past the visitor limit', async () => {
    await renderCoach();
    await sendNumberedMessages(4);

    await sendMessage(URGENT_TEXT);

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create account' })).not.toBeOnTheScreen();
  });

  it('is answered while another request is in flight', async () => {
    delayNextReply(await renderCoach());
    await sendMessage('Hello');

    await sendMessage(URGENT_TEXT);

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
  });

  it('is answered over the length limit', async () => {
    await renderCoach();

    await sendMessage(`${'It has been a long week. '.repeat(50)}${URGENT_TEXT}`);

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
  });

  it('is answered when it cannot be stored', async () => {
    const { keyValueStorage } = await renderCoach();
    await fillField('Message', URGENT_TEXT);
    failWrite(keyValueStorage);

    await pressButton('Send');

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('offers to call the crisis line in a crisis', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderCoach();
    await sendMessage('I want to end my life');

    await pressButton('Call 988');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
  });
});

describe('guidance line', () => {
  it('leads to when to get urgent care', async () => {
    await renderCoach();

    await pressButton(/^General guidance, not medical advice/);

    expect(screen.getByText('When to get urgent care')).toBeOnTheScreen();
  });
});
