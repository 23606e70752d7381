import { DEV_DATABASE_URL, replaceDatabaseName } from '../../server/dev/database.js';
import { RAISED_RATE_LIMITS } from '../../server/test/support/testEnvironment.js';

// Every browser test comes from one IP address, and runs on different ports must not share accounts.
Object.assign(process.env, RAISED_RATE_LIMITS, {
  DATABASE_URL: replaceDatabaseName(DEV_DATABASE_URL, `evenpace_e2e_${process.env.PORT}`),
});

await import('../../server/dev/index.js');
