import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/features/profile/actions';
import { deleteAllData } from '@/features/settings/actions';
import { readSnapshot } from '@/storage';
import { signInAsFree, signInAsPro } from '@test/accounts';
import { delayNextReply, listCoachRequests, renderCoach, sendMessage } from '@test/coach';
import { buildCheckin, buildDoseLog, buildMeal, buildSchedule, buildWeightEntry } from '@test/factories';
import { fillField, pressButton, pressRadio, pressSwitch, pressTab } from '@test/interactions';

const YESTERDAY = '2027-01-10';

const openSummary = () => pressButton(/Review summary$/);

async function approveSummary() {
  await openSummary();
  await pressButton('Share this summary');
}

async function withdrawSummary() {
  await openSummary();
  await pressButton('Stop sharing');
}

function getLatestRequest(services) {
  return listCoachRequests(services).at(-1);
}

describe('request', () => {
  it('has no summary when the user has seen it without approving', async () => {
    const services = await renderCoach();
    await openSummary();
    await pressButton('Close');

    await sendMessage('Hello');

    expect(getLatestRequest(services)).toEqual({ text: 'Hello', timeZone: 'America/New_York', history: [] });
  });

  it('holds only the text, time zone, history and approved summary', async () => {
    const symptoms = [{ name: 'nausea', severity: 'mild' }];
    const services = await renderCoach({
      records: {
        medicationSchedules: [buildSchedule({ name: 'Wegovy', doseStrength: '1 mg' })],
        doseLogs: [buildDoseLog()],
        mealEntries: [buildMeal({ date: YESTERDAY })],
        weightEntries: [buildWeightEntry({ date: YESTERDAY })],
        moodCheckins: [buildCheckin({ date: YESTERDAY, symptoms, note: 'Private note' })],
      },
    });
    await sendMessage('Hello');
    await approveSummary();

    await sendMessage('Tell me more');

    expect(getLatestRequest(services)).toEqual({
      text: 'Tell me more',
      timeZone: 'America/New_York',
      history: [
        { role: 'user', text: 'Hello' },
        {
          role: 'coach',
          text: 'Small steps count. Try a glass of water and some protein with your next meal.',
        },
      ],
      summary: {
        periodDays: 7,
        loggedDayCount: 1,
        goal: 'weight_loss',
        units: { weight: 'kg', water: 'ml' },
        targets: { kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15 },
        averages: { kcal: 300, proteinG: 12, waterMl: null, moveMin: 0, mood: 4, energy: null },
        weightChangeKg: null,
        strengthSessionCount: 0,
        symptoms: ['nausea'],
      },
    });
  });

  it('never carries an urgent message, as text or as history', async () => {
    const services = await renderCoach();
    await sendMessage('I have chest pain');

    await sendMessage('Hello');

    expect(listCoachRequests(services)).toEqual([
      { text: 'Hello', timeZone: 'America/New_York', history: [] },
    ]);
  });
});

describe('withdrawal', () => {
  it('stops sending the summary and the earlier messages', async () => {
    const services = await renderCoach();
    await approveSummary();
    await sendMessage('Hello');

    await withdrawSummary();
    await sendMessage('Tell me more');

    expect(getLatestRequest(services)).toEqual({
      text: 'Tell me more',
      timeZone: 'America/New_York',
      history: [],
    });
  });

  it('keeps a reply that arrives afterwards out of the history', async () => {
    const services = await renderCoach();
    await approveSummary();
    const deliverReply = delayNextReply(services);
    await sendMessage('Hello');

    await withdrawSummary();
    await deliverReply();
    await sendMessage('Tell me more');

    expect(getLatestRequest(services)).toMatchObject({ text: 'Tell me more', history: [] });
  });
});

describe('Privacy switch', () => {
  async function openPrivacy() {
    await pressTab('Today');
    await pressButton('Settings');
    await pressButton('Privacy');
  }

  it('stays off until the summary is approved', async () => {
    await renderCoach();
    await openPrivacy();

    await pressSwitch(/^Coach summary/);
    await pressButton('Close');

    expect(screen.getByRole('switch', { name: /^Coach summary/ })).not.toBeChecked();
  });

  it('withdraws the summary', async () => {
    await renderCoach();
    await approveSummary();
    await openPrivacy();

    await pressSwitch('Coach summary, Sharing your 7-day summary');

    expect(screen.getByText('Not sharing your summary')).toBeOnTheScreen();
  });
});

describe('four-week summary', () => {
  it('is sent after a Pro user approves it', async () => {
    const services = await renderCoach({ prepare: signInAsPro });
    await approveSummary();
    await sendMessage('Hello');

    await openSummary();
    await pressRadio('4 weeks');
    await pressButton('Share this summary');
    await pressButton('Review my week');

    expect(listCoachRequests(services).map((request) => request.summary.periodDays)).toEqual([7, 28]);
  });

  it('opens the paywall for a free user', async () => {
    await renderCoach({ prepare: signInAsFree });
    await openSummary();

    await pressRadio('4 weeks · Pro');

    expect(screen.getByText('Evenpace Pro')).toBeOnTheScreen();
  });
});

describe('health flag', () => {
  const profile = { healthFlags: ['fluid_limit'] };

  it('adds the clinician note to a reply without the summary', async () => {
    await renderCoach({ profile });

    await sendMessage('Hello');

    expect(
      screen.getByText(/^Follow your clinician’s advice and limits on protein and water/),
    ).toBeOnTheScreen();
  });

  it('is not revealed by the history after an alternative was shown', async () => {
    const services = await renderCoach({ profile });
    jest.spyOn(services.api, 'sendCoachMessage').mockResolvedValueOnce({
      text: 'Drink more.',
      alternative: { urgedTargets: ['waterMl'], text: 'Ask your clinician.' },
      usage: { count: 1, limit: 3, resetsAt: null },
    });
    await sendMessage('Hello');

    await sendMessage('Tell me more');

    expect(screen.getByText('Ask your clinician.')).toBeOnTheScreen();
    expect(getLatestRequest(services).history.at(-1)).toEqual({ role: 'coach', text: 'Drink more.' });
  });

  it('is disclosed on the approval screen', async () => {
    await renderCoach({ profile });

    await openSummary();

    expect(screen.getByText(/no target for protein and water/)).toBeOnTheScreen();
  });

  it('pauses a summary that was approved without it', async () => {
    const services = await renderCoach();
    await approveSummary();

    await act(() => updateProfile(profile));
    await sendMessage('Hello');

    expect(screen.getByText('Summary paused until you review it')).toBeOnTheScreen();
    expect(getLatestRequest(services)).not.toHaveProperty('summary');
  });
});

describe('stored data', () => {
  it('exports the messages, but not the draft, usage or approval', async () => {
    await renderCoach();

    const snapshot = await readSnapshot();

    expect(Object.keys(snapshot).filter((name) => name.startsWith('coach'))).toEqual(['coachMessages']);
  });

  it('does not send messages from another phone’s backup as history', async () => {
    await renderCoach();
    await sendMessage('Hello');
    const { coachMessages } = await readSnapshot();
    screen.unmount();
    const services = await renderCoach({ records: { coachMessages } });

    await sendMessage('Tell me more');

    expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
    expect(getLatestRequest(services).history).toEqual([]);
  });

  it.each([
    ['reply', true],
    ['failure', false],
  ])('stays deleted when a %s arrives after Delete all data', async (_outcome, isReachable) => {
    const services = await renderCoach();
    const deliverReply = delayNextReply(services);
    await sendMessage('Hello');
    await fillField('Message', 'Half a thought');
    services.fakeServer.setIsReachable(isReachable);

    await act(() => deleteAllData(services));
    await deliverReply();

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
