import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { translate } from "../../i18n";
import { getAllPages } from "../../models/database";
import { findMatch } from "../../models/history/matchHistory";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { useInitialDatabase } from "../common/storeHooks";
import { MatchEditForm } from "./MatchEditForm";

export const MatchEditScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const database = useInitialDatabase();
  const match = useMemo(() => findMatch(getAllPages(database), id), [database, id]);

  if (match) return <MatchEditForm key={id} match={match} />;
  return (
    <NotFoundScreen
      title={translate("match.missingTitle")}
      message={translate("match.missingMessage")}
    />
  );
};
