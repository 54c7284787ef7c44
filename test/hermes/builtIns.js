// What the app's Hermes has, and the older command-line engine lacks.

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, "at", { value: at, configurable: true, writable: true });
}

Symbol.asyncIterator = Symbol.for("Symbol.asyncIterator");

globalThis.WeakRef = class {
  constructor(target) {
    this.deref = () => target;
  }
};

globalThis.TextEncoder = class {
  encode(text = "") {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
};

globalThis.Intl = {
  DateTimeFormat: class {
    format(time) {
      return new Date(time).toISOString();
    }
  },
  NumberFormat: class {
    constructor(_languageTag, options) {
      this.format = (value) => value.toFixed(options?.minimumFractionDigits);
    }
  },
};
