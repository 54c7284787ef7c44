import { registerRootComponent } from "expo";
import { Root } from "./Root";
import { deviceServices } from "./device/services";

registerRootComponent(() => <Root services={deviceServices} />);
