import { router } from "expo-router";
import { Button, EmptyState, ScrollBody, SearchIcon } from "../../components";
import { translate } from "../../i18n";
import { Screen } from "./Screen";
import { useDatabase } from "./storeHooks";

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export const NotFoundScreen = ({
  title = translate("notFound.title"),
  message = translate("notFound.message"),
}: NotFoundScreenProps) => {
  const hasPlayers = useDatabase().players.length > 0;
  return (
    <Screen kind="initial">
      <ScrollBody>
        <EmptyState icon={SearchIcon} title={title} message={message}>
          <Button
            label={translate("common.goHome")}
            onPress={() => router.dismissTo(hasPlayers ? "/" : "/setup")}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
};
