import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { captureRef } from "react-native-view-shot";
import { ExpectedError } from "../models/errors";
import type { Services } from "../models/services/services";
import { deviceFiles } from "./files";
import { playHapticTick } from "./haptics";
import { replicaStorage } from "./replicaStorage";

export const deviceServices: Services = {
  storage: AsyncStorage,
  replicaStorage,
  files: deviceFiles,
  captureImage: (view) => captureRef(view, { format: "png", result: "base64" }),
  playHapticTick,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  // The console is the device's own log.
  reportError: (error) => (error instanceof ExpectedError ? console.warn : console.error)(error),
  createId: randomUUID,
};
