import { MatchEditForm } from "./MatchEditForm";
import { MatchRoute } from "./MatchRoute";

export const MatchEditScreen = () => <MatchRoute Form={MatchEditForm} />;
