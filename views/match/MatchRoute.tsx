import { useLocalSearchParams } from "expo-router";
import { type ComponentType, useMemo } from "react";
import { translate } from "../../i18n";
import { getAllPages } from "../../models/database";
import type { Match } from "../../models/entities/entities";
import { findMatch } from "../../models/history/matchHistory";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { useInitialDatabase } from "../common/storeHooks";

/** Shows `Form` for the match in the route's `id` parameter. */
export const MatchRoute = ({ Form }: { Form: ComponentType<{ match: Match }> }) => {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const database = useInitialDatabase();
  const match = useMemo(() => findMatch(getAllPages(database), id), [database, id]);

  if (match) return <Form key={id} match={match} />;
  return (
    <NotFoundScreen
      title={translate("match.missingTitle")}
      message={translate("match.missingMessage")}
    />
  );
};
