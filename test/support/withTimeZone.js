/**
 * Adds a `setProcessTimeZone` global to a Jest environment. A test's `process.env` is a copy, so
 * only the environment can change the time zone of the process.
 */
exports.withTimeZone = (BaseEnvironment) =>
  class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = "UTC";
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }
  };
