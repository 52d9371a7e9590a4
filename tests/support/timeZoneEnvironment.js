const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. A test cannot set `TZ` itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ ?? 'UTC';

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
