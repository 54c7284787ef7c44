import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, PlusIcon, SPACING } from "../../components";
import { translate } from "../../i18n";
import type { Match } from "../../models/entities/entities";
import { FIELD_SPECS } from "../../models/entities/matchFields";
import { listUsualTags } from "../../stats/usualTags";
import { updateMatchFields } from "../../store/changeBuilders";
import { toggleItem } from "../../utils/collections";
import { MultiItemPicker } from "../common/forms/MultiItemPicker";
import { SaveError } from "../common/saving/SaveError";
import { useSaveAction } from "../common/saving/useSaveAction";
import { useActivePlayer, useCommitChange } from "../common/storeHooks";

/** One-tap tags for the match that was just logged. */
export const QuickTags = ({ match }: { match: Match }) => {
  const { database, history } = useActivePlayer();
  const commitChange = useCommitChange();
  const { trackSave, failure } = useSaveAction();
  const [pickedIds, setPickedIds] = useState<readonly string[]>();
  const { maxCount } = FIELD_SPECS.tagIds;

  const updateTags = (getIds: (ids: readonly string[]) => readonly string[]) =>
    trackSave(() =>
      commitChange(
        updateMatchFields(match, ({ tagIds }) => ({ tagIds: getIds(tagIds).slice(0, maxCount) })),
      ),
    );

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={translate("dimension.tags")}
          aria-label={translate("home.addTag")}
          isOn={false}
          isRaised
          icon={PlusIcon}
          onPress={() => setPickedIds(match.tagIds)}
        />
        {listUsualTags(database, history, match).map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isOn={match.tagIds.includes(id)}
            isRaised
            disabled={match.tagIds.length >= maxCount && !match.tagIds.includes(id)}
            onPress={() => updateTags((ids) => toggleItem(ids, id))}
          />
        ))}
      </ScrollView>
      {failure && (
        <View style={styles.chips}>
          <SaveError error={failure.error} />
        </View>
      )}
      {pickedIds && (
        <MultiItemPicker
          field="tagIds"
          ids={pickedIds}
          onChange={(ids) => {
            setPickedIds(ids);
            updateTags(() => ids);
          }}
          onClose={() => setPickedIds(undefined)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.small, paddingBottom: SPACING.small },
  chips: { gap: SPACING.tight, paddingHorizontal: SPACING.row },
});
