import { Asset } from "expo-asset";
// `npm run build:recognizer` generates this module.
import { assetModuleIds } from "../../../assets/generated/recognizer-assets";
import type { RecognizerFiles } from "./recognizer-host";

export const bundledRecognizerFiles: RecognizerFiles = {
  hasFile: (name) => name in assetModuleIds,

  async getFileUri(name) {
    const asset = await Asset.fromModule(assetModuleIds[name]).downloadAsync();
    return asset.localUri ?? asset.uri;
  },
};
