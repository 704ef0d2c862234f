require("@swc-node/register");
const { loadEnvironment } = require("@dogear/backend/common/settings");
const {
  DEV_MODELS_DIRECTORY,
  ensureOfflineModels,
} = require("@dogear/dev-server/models/dev-models");

module.exports = async function setUpJest() {
  await ensureOfflineModels(loadEnvironment().MODELS_DIR || DEV_MODELS_DIRECTORY);
  // Jest's workers, and the threads and processes that they start, load TypeScript too.
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ""} --require @swc-node/register`;
};
