import { buildProfile } from '@test/factories';

import { buildMedicationReminder } from '../../__tests__/fixtures';
import { listSuggestedKinds } from '../reminders';

describe('listSuggestedKinds', () => {
  it('omits a kind that has a reminder', () => {
    const kinds = listSuggestedKinds({ reminders: [buildMedicationReminder()], profile: buildProfile() });

    expect(kinds).toEqual(['water', 'meal', 'movement', 'wellbeing']);
  });

  it('omits water for a user with a fluid limit', () => {
    const profile = buildProfile({ healthFlags: ['fluid_limit'] });

    const kinds = listSuggestedKinds({ reminders: [], profile });

    expect(kinds).toEqual(['medication', 'meal', 'movement', 'wellbeing']);
  });
});
