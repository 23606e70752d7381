const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'America/New_York';

function setProcessTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

/** Tests receive a copy of `process.env`, so only the environment can change the real time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
