const { default: appConfig } = require("tsx/cjs/api").require("../app.config.ts", __filename);

/** The dev entry is only ever served, never built natively, so it needs no config plugins. */
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/splash-icon.png" },
  experiments: { reactCompiler: true },
};
