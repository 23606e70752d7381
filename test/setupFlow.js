import { fillField, pressButton, pressRadio } from './interactions';

export async function answerGoalStep() {
  await pressButton('Get started');
  await pressRadio('Lose weight');
  await pressButton('Continue');
}

export async function answerBodyStep() {
  await pressRadio('Female');
  await fillField('Birth year', '1987');
  await fillField('Height', '170');
  await fillField('Current weight', '90');
  await pressButton('Continue');
}

/** Goes from a completed medication step to Today. */
export async function acceptRemainingSteps() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
  await finishSetup();
}

/** Goes from the targets step to Today. */
export async function finishSetup() {
  await pressButton('Finish setup');
  await pressButton('Not now');
}

/** Goes from Welcome to Today, with a weekly injection on `weekdayName`, which must not be today. */
export async function completeSetup(weekdayName = 'Friday') {
  await answerGoalStep();
  await answerBodyStep();
  await pressRadio('Weekly injection');
  await pressRadio(weekdayName);
  await acceptRemainingSteps();
}
