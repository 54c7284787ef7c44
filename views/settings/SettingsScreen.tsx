import { ScrollBody } from "../../components";
import { translate } from "../../i18n";
import { Screen } from "../common/Screen";
import { AboutSection } from "./AboutSection";
import { DataSection } from "./DataSection";
import { PlayersSection } from "./PlayersSection";

export const SettingsScreen = () => (
  <Screen kind="tab" title={translate("tabs.settings")}>
    <ScrollBody>
      <PlayersSection />
      <DataSection />
      <AboutSection />
    </ScrollBody>
  </Screen>
);
