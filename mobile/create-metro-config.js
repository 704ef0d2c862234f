const { getDefaultConfig } = require("expo/metro-config");
const { buildInterfaceFonts } = require("./build-interface-fonts");

/** Returns the Metro configuration that the app and its dev entry points share. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  // Every bundle loads this file first, including those that Xcode and Gradle make.
  buildInterfaceFonts();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("wasm", "onnx", "bin");
  config.resolver.sourceExts.push("sql");
  config.transformer.babelTransformerPath = require.resolve("./metro-sql-transformer");
  // Modules are evaluated on first use, which keeps unopened screens out of the start-up path.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // On two cores the default is one worker.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  return config;
};
