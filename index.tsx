import { registerRootComponent } from "expo";
import { Root } from "./Root";
import { deviceFiles } from "./device/files";
import { createId } from "./device/ids";
import { deviceStorage } from "./device/storage";
import { readBackup } from "./transfer/readBackup";

const services = { storage: deviceStorage, files: deviceFiles, readBackup, createId };

registerRootComponent(() => <Root services={services} />);
