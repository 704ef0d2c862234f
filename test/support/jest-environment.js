const { TestEnvironment } = require("jest-environment-node");

/** Exposes the host's typed arrays, because native addons return them and check with instanceof. */
module.exports = class HostTypedArrayEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array, Uint8ClampedArray });
  }
};
