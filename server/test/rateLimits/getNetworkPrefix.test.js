import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getNetworkPrefix } from '../../src/rateLimits/getNetworkPrefix.js';

describe('getNetworkPrefix', () => {
  for (const [ipAddress, expectedPrefix] of [
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
    ['::1', '0:0:0:0'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  ]) {
    it(`returns ${expectedPrefix} for ${ipAddress}`, () => {
      assert.equal(getNetworkPrefix(ipAddress), expectedPrefix);
    });
  }
});
