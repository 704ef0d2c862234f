const appJson = require("@dogear/mobile/app.json");

// Asset paths in a config are relative to its own directory.
const config = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll("./assets/", "../../mobile/assets/"),
);

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { favicon: "../../mobile/assets/favicon.png" },
};
