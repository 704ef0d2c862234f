const expoTransformer = require("@expo/metro-config/babel-transformer");

/** Bundles each .sql migration as a module that exports its text. */
function transform({ src, filename, ...options }) {
  const source = filename.endsWith(".sql") ? `export default ${JSON.stringify(src)};` : src;
  return expoTransformer.transform({ ...options, filename, src: source });
}

module.exports = { ...expoTransformer, transform };
