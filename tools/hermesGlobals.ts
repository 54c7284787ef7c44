// What the app has on a phone, and the command-line engine lacks.
import { toByteArray } from "base64-js";
import { TextDecoder as ExpoTextDecoder } from "expo/src/winter/TextDecoder";

Object.assign(globalThis, {
  TextDecoder: ExpoTextDecoder,
  Blob: class {},
  // redux-persist starts an interval, but is always flushed.
  setInterval: setTimeout,
  clearInterval: clearTimeout,
  atob: (text: string) => String.fromCharCode(...toByteArray(text)),
});
