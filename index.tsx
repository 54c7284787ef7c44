import { registerRootComponent } from "expo";
import { Root } from "./Root";
import { deviceServices } from "./device/services";
import { readBackup } from "./transfer/backup/readBackup";

const services = { ...deviceServices, readBackup };

registerRootComponent(() => <Root services={services} />);
