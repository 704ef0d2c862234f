const { createMetroConfig } = require("@dogear/mobile/create-metro-config");

module.exports = createMetroConfig(__dirname);
