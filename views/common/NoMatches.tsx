import { router } from "expo-router";
import { Button, EmptyState, FilesIcon, type IconComponent, SearchIcon } from "../../components";
import { translate } from "../../i18n";
import { useIsPreloaded } from "./preloading";

interface NoMatchesProps {
  icon: IconComponent;
  /** True if the player has matches, so that the filter is the reason why none is shown. */
  hasHistory: boolean;
  onClearFilter: () => void;
}

export const NoMatches = ({ icon, hasHistory, onClearFilter }: NoMatchesProps) => {
  // A preloaded screen has not looked for its matches yet.
  if (useIsPreloaded()) return null;
  return hasHistory ? (
    <EmptyState icon={SearchIcon} message={translate("filter.noResults")}>
      <Button label={translate("filter.clear")} onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon={icon} message={translate("common.noMatches")}>
      <Button label={translate("common.goHome")} onPress={() => router.navigate("/")} />
      <Button
        variant="plain"
        icon={FilesIcon}
        label={translate("import.title")}
        onPress={() => router.navigate("/import")}
      />
    </EmptyState>
  );
};
