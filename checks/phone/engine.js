/* global print, HermesInternal */
/** What the app's Hermes has and the command line's older one lacks. This file is not compiled. */

// Enough to show a figure or a date. How they are written is tested on Node and in the browser.
globalThis.Intl = {
  NumberFormat: function () {
    return { format: String };
  },
  DateTimeFormat: function () {
    return { format: date => new Date(date).toISOString() };
  },
  Collator: function () {
    return { compare: (a, b) => Number(a > b) - Number(a < b) };
  },
};

if (typeof HermesInternal === 'object') {
  const define = (owner, name, value) =>
    Object.defineProperty(owner, name, {
      value,
      writable: true,
      configurable: true,
    });
  [Array, String].forEach(({ prototype }) =>
    define(prototype, 'at', function (index) {
      return this[index < 0 ? this.length + index : index];
    }),
  );
  globalThis.WeakRef = function (target) {
    this.deref = () => target;
  };
  globalThis.TextEncoder = function () {
    this.encode = text =>
      Uint8Array.from(unescape(encodeURIComponent(text)), byte =>
        byte.charCodeAt(0),
      );
  };
  globalThis.console = { log: print, info: print, warn() {}, error: print };
}
