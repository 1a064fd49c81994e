const { TestEnvironment } = require('jest-environment-node');

/** Adds setTimeZone. Tests see a copy of process.env, so they cannot change TZ themselves. */
module.exports = class NodeEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
