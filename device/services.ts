import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Services } from "../models/services/services";
import { deviceFiles } from "./files";
import { playHapticTick } from "./haptics";

export const deviceServices: Omit<Services, "readBackup"> = {
  storage: AsyncStorage,
  files: deviceFiles,
  playHapticTick,
  createId: randomUUID,
};
