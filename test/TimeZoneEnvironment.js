const {TestEnvironment} = require('jest-environment-node');

/**
 * A Jest environment whose tests can call `globalThis.setTimeZone('Asia/Tokyo')`. A test only sees a
 * copy of `process.env`, so assigning TZ there has no effect.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.originalTimeZone;
    }
  }
};
