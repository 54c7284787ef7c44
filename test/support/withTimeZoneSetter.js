/** Gives tests `setTimeZone`. Inside a test, `process.env` is a copy on which TZ has no effect. */
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      const defaultZone = process.env.TZ;
      this.global.setTimeZone = (zone = defaultZone) => {
        process.env.TZ = zone;
      };
    }
  };
