const preset = require('@react-native/jest-preset');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const ReactNativeEnvironment = require(preset.testEnvironment);

/** React Native's environment, with real Skia as `globalThis.CanvasKit`. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // A killed app never stops its timers, which would keep Jest from ending.
    this.global.setInterval = (...args) => setInterval(...args).unref();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
