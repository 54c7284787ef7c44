import { useState } from "react";
import { View } from "react-native";
import { RowGroup, SectionHeading, TextField } from "../../components";
import { translate } from "../../i18n";
import type { Match } from "../../models/entities/entities";
import { FIELD_SPECS } from "../../models/entities/matchFields";
import { parseOptionalNumber } from "../../models/rules/validation";
import { updateMatchFields } from "../../store/changeBuilders";
import { StaticMatchRow } from "../common/StaticMatchRow";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { getFieldError } from "../common/labels";
import { formatPowerSeries } from "../common/matchText";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";
import { getNumberInputProps } from "./DraftTextField";
import { MatchRoute } from "./MatchRoute";

/** Enters the power of the match in the `id` parameter. */
export const PowerScreen = () => <MatchRoute Form={PowerForm} />;

const PowerForm = ({ match }: { match: Match }) => {
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const initialText = String(match.power ?? "");
  const [text, setText] = useState("");
  const form = useFormRoute(text !== "");
  const power = parseOptionalNumber(text, FIELD_SPECS.power);
  const savePower =
    power.ok && power.value !== null
      ? () =>
          form.submitForm(() =>
            commitChange(updateMatchFields(match, () => ({ power: power.value }))),
          )
      : undefined;

  return (
    <FormScreen
      form={form}
      title={translate("power.enter")}
      subtitle={formatPowerSeries(database, match)}
      onSave={savePower}
    >
      <TextField
        label={translate("field.power")}
        placeholder={initialText}
        autoFocus
        {...getNumberInputProps(FIELD_SPECS.power)}
        returnKeyType="done"
        value={text}
        error={getFieldError(power)}
        onChangeText={setText}
        onSubmitEditing={savePower}
      />
      <View>
        <SectionHeading title={translate("power.forMatch")} style={{ paddingTop: 0 }} />
        <RowGroup>
          <StaticMatchRow catalogue={database} match={match} />
        </RowGroup>
      </View>
    </FormScreen>
  );
};
