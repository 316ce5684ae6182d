const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes `setProcessTimeZone`. A test's own `process.env` is a copy, so it cannot set TZ. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
