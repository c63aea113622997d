const { testEnvironment } = require("jest-expo/ios/jest-preset");

const PresetEnvironment = require(testEnvironment);

/**
 * Adds a global `setProcessTimeZone`. A test sees a copy of process.env, so only the environment
 * can change the time zone that Date uses.
 */
module.exports = class NativeEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
