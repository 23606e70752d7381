import { buildPlan, buildPlanExercise } from '../../__tests__/fixtures';
import { createPlayerState, isPlayerRunning, reducePlayer } from '../playerReducer';
import { createSession } from '../sessions';
import { getRemainingSeconds, getStep, getTimedSetPhase, listSteps } from '../steps';

const START_MS = Date.parse('2027-01-11T23:59:00-05:00');
const TIMED_EXERCISES = [buildPlanExercise('wall_sit', { amount: 30 })];

/** Each event is `[seconds since the start, action type, other action fields]`. */
function playEvents(events, exercises = buildPlan().exercises) {
  const now = new Date(START_MS);
  const session = createSession({
    id: 'session',
    plan: buildPlan({ exercises }),
    isLighter: false,
    pastSessions: [],
    now,
  });
  return events.reduce(
    (state, [seconds, type, fields]) =>
      reducePlayer(state, {
        type,
        stepIndex: state.stepIndex,
        now: new Date(START_MS + seconds * 1000),
        ...fields,
      }),
    createPlayerState(session, now),
  );
}

describe('clock', () => {
  it('has 15 s of a 60 s rest left after 10 s and a 35 s gap without ticks', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [10, 'tick'],
      [45, 'tick'],
    ]);

    expect(getRemainingSeconds(state)).toBe(15);
  });

  it('keeps the fractions of a second between ticks', () => {
    const state = playEvents([
      [1.5, 'tick'],
      [3, 'tick'],
    ]);

    expect(state.activeSeconds).toBe(3);
  });

  it('does not count paused time', () => {
    const state = playEvents([
      [20, 'pause'],
      [90, 'resume'],
      [100, 'tick'],
    ]);

    expect(state.activeSeconds).toBe(30);
  });

  it('pauses at the last tick after an hour in the background', () => {
    const state = playEvents([
      [20, 'tick'],
      [3620, 'tick'],
    ]);

    expect(state.activeSeconds).toBe(20);
    expect(isPlayerRunning(state)).toBe(false);
  });

  it('stops after 30 minutes on one step', () => {
    const ticksForOneHour = Array.from({ length: 60 }, (_, index) => [(index + 1) * 60, 'tick']);

    expect(playEvents(ticksForOneHour).activeSeconds).toBe(1800);
  });

  it('keeps counting after the device clock is set back', () => {
    const state = playEvents([
      [20, 'tick'],
      [-600, 'tick'],
      [-595, 'tick'],
    ]);

    expect(state.activeSeconds).toBe(25);
  });

  it('stops when the last countdown ends', () => {
    const state = playEvents(
      [
        [0, 'start_timer'],
        [100, 'tick'],
      ],
      [buildPlanExercise('wall_sit', { sets: 1, amount: 30 })],
    );

    expect(state.activeSeconds).toBe(30);
  });
});

describe('steps', () => {
  it('has no rest after a warm-up or after the last set', () => {
    const exercises = [
      buildPlanExercise('heel_dig', { sets: 1, restSec: 0 }),
      buildPlanExercise('sit_to_stand'),
    ];

    expect(listSteps(exercises).map((step) => step.kind)).toEqual(['set', 'set', 'rest', 'set']);
  });

  it('ignores an action for a step that has ended', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [1, 'complete_step', { stepIndex: 0 }],
    ]);

    expect(getStep(state).kind).toBe('rest');
  });

  it('skips to the first set of the next exercise without a rest', () => {
    const state = playEvents([[0, 'skip_exercise']]);

    expect(getStep(state)).toMatchObject({ kind: 'set', exerciseIndex: 1, setIndex: 0 });
  });

  it('records no set for a skipped exercise', () => {
    expect(playEvents([[0, 'skip_exercise']]).completedSets).toEqual([]);
  });

  it('extends a rest by 15 s', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [50, 'extend_rest'],
    ]);

    expect(getRemainingSeconds(state)).toBe(25);
  });

  it('carries edited reps to the next set of the same exercise only', () => {
    const state = playEvents([
      [0, 'edit_exercise', { changes: { reps: 7 } }],
      ...[1, 2, 3, 4, 5].map((seconds) => [seconds, 'complete_step']),
    ]);

    expect(state.completedSets.map((set) => set.reps)).toEqual([7, 7, 10]);
  });

  it('dates the session by its latest completed set', () => {
    const state = playEvents([[90, 'complete_step']]);

    expect(state.date).toBe('2027-01-12');
  });
});

describe('mistimed taps', () => {
  it('records no extra set after a double tap on Next during a rest', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [20, 'complete_step'],
      [20.2, 'complete_step'],
    ]);

    expect(state.completedSets).toHaveLength(1);
  });

  it('keeps the timer running after a double tap on Start timer', () => {
    const state = playEvents(
      [
        [0, 'start_timer'],
        [0.2, 'complete_step'],
      ],
      TIMED_EXERCISES,
    );

    expect(getTimedSetPhase(state)).toEqual({ phase: 'work', seconds: 30 });
  });

  it('records no set after a double tap on Resume', () => {
    const state = playEvents([
      [0, 'pause'],
      [10, 'resume'],
      [10.2, 'complete_step'],
    ]);

    expect(state.completedSets).toEqual([]);
  });

  it('keeps the exercise when Skip replaces +15 s just before the tap', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [60, 'tick'],
      [60.2, 'skip_exercise'],
    ]);

    expect(getStep(state)).toMatchObject({ kind: 'set', exerciseIndex: 0, setIndex: 1 });
  });

  it('accepts Next after the device clock is set back', () => {
    const state = playEvents([
      [0, 'complete_step'],
      [-600, 'complete_step'],
    ]);

    expect(getStep(state).kind).toBe('set');
  });
});

describe('timed sets', () => {
  it('waits for the user to start the timer', () => {
    const state = playEvents([[60, 'tick']], TIMED_EXERCISES);

    expect(getTimedSetPhase(state)).toEqual({ phase: 'ready', seconds: 30 });
  });

  it('starts the rest when the set ended, not at the next tick', () => {
    const state = playEvents(
      [
        [0, 'start_timer'],
        [50, 'tick'],
      ],
      TIMED_EXERCISES,
    );

    expect(getRemainingSeconds(state)).toBe(40);
  });

  it('records the elapsed seconds of a set that ends early', () => {
    const state = playEvents(
      [
        [5, 'start_timer'],
        [17, 'complete_step'],
      ],
      TIMED_EXERCISES,
    );

    expect(state.completedSets).toEqual([{ exerciseId: 'wall_sit', seconds: 12, loadKg: null }]);
  });

  it.each([
    [0, 'first_side', 20],
    [20, 'side_change', 5],
    [25, 'second_side', 20],
    [44, 'second_side', 1],
  ])('is, %i s into a 20 s per-side set, at %s with %i s left', (elapsedSeconds, phase, seconds) => {
    const exercises = [buildPlanExercise('calf_stretch', { amount: 20 })];

    const state = playEvents(
      [
        [0, 'start_timer'],
        [elapsedSeconds, 'tick'],
      ],
      exercises,
    );

    expect(getTimedSetPhase(state)).toEqual({ phase, seconds });
  });
});
