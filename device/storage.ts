import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "../models/services";

export const deviceStorage: KeyValueStorage = AsyncStorage;
