const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const Libsql = require('libsql');
const { runInContext } = require('node:vm');

/** What Node has and a phone lacks. Expo puts its own TextDecoder and structuredClone back. */
const MISSING = [
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatRange',
  'Array.prototype.toSorted',
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'MessageChannel',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const MISSING_ON = { ios: ['Intl.NumberFormat.prototype.formatToParts'], android: [] };

/** Node, cut down to Hermes's globals. The engine is still V8. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    for (const name of [...MISSING, ...MISSING_ON[config.projectConfig.haste.defaultPlatform]]) {
      runInContext(`delete globalThis.${name}`, this.context);
    }
  }

  /** These two play the native side, so they load out here, where Node is whole. */
  async setup() {
    await super.setup();
    Object.assign(this.global, { Libsql, CanvasKit: await loadCanvasKit() });
  }
};
