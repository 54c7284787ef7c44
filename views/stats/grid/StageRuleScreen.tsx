import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  ChevronLeftIcon,
  ChevronRightIcon,
  EmptyState,
  GeneratedBlot,
  IconAction,
  LARGE_FONT_SCALE,
  LayoutGridIcon,
  RowList,
  SPACING,
  Touchable,
  createSingleRow,
  layout,
  useContentWidth,
  useGutter,
  useWindowSize,
} from "../../../components";
import { joinList, translate } from "../../../i18n";
import type { CatalogueItem } from "../../../models/entities/entities";
import { type Ranking, rankItems, sortMostPlayedFirst } from "../../../stats/ranking";
import { getStageRuleGrid } from "../../../stats/stageRuleGrid";
import { Screen } from "../../common/Screen";
import { getRuleColor, getRuleInk } from "../../common/labels";
import type { FilteredMatches } from "../../filters/useFilteredMatches";
import { openMatches } from "../../history/matchesLink";
import { useStatsMatches } from "../useStatsMatches";
import { GridCell } from "./GridCell";
import { GRID_LABEL_WIDTH, GridLine, MIN_GRID_COLUMN_WIDTH } from "./GridLine";

const getGrid = ({ database, selection }: FilteredMatches) => {
  const listMostPlayed = ({ items }: Ranking) => sortMostPlayedFirst(items).map(({ item }) => item);
  const ruleRanking = rankItems(selection, database, "rules");
  const rules: { id: string | null; name: string }[] = listMostPlayed(ruleRanking);
  if (ruleRanking.notSet && rules.length > 0)
    rules.push({ id: null, name: translate("common.notSet") });
  return {
    rules,
    stages: listMostPlayed(rankItems(selection, database, "stages")),
    records: getStageRuleGrid(selection),
  };
};

/** Rules that don't fit are on further pages, so that no heading ever scrolls out of view. */
export const StageRuleScreen = () => {
  const gutter = useGutter();
  const columnWidth =
    MIN_GRID_COLUMN_WIDTH * Math.min(Math.max(useWindowSize().fontScale, 1), LARGE_FONT_SCALE);
  const columnCount = Math.floor((useContentWidth() - GRID_LABEL_WIDTH) / columnWidth);
  const { matches, subtitle } = useStatsMatches();
  const { database, filter } = matches;
  const { rules, stages, records } = useMemo(() => getGrid(matches), [matches]);
  const [requestedStart, setRequestedStart] = useState(0);
  const start = Math.max(Math.min(requestedStart, rules.length - columnCount), 0);
  const visibleRules = rules.slice(start, start + columnCount);

  const renderStage = (stage: CatalogueItem) => {
    const stageFilter = { ...filter, stages: [stage.id] };
    const label = (
      <Touchable
        aria-label={stage.name}
        onPress={() => openMatches({ title: stage.name, filter: stageFilter })}
        style={styles.stage}
      >
        <GeneratedBlot id={stage.id} size={14} />
        <AppText variant="tiny" maxFontSizeMultiplier={1.1} style={layout.fill}>
          {stage.name}
        </AppText>
      </Touchable>
    );
    return (
      <GridLine label={label}>
        {visibleRules.map((rule, index) => {
          const title = joinList([stage.name, rule.name]);
          return (
            <GridCell
              key={index}
              label={title}
              record={records.get(stage.id)?.get(rule.id)}
              onPress={() => openMatches({ title, filter: { ...stageFilter, rules: [rule.id] } })}
            />
          );
        })}
      </GridLine>
    );
  };

  const pager = rules.length > columnCount && (
    <View style={layout.row}>
      <IconAction
        icon={ChevronLeftIcon}
        fill="card"
        label={translate("stats.previousRules")}
        disabled={start === 0}
        onPress={() => setRequestedStart(start - columnCount)}
      />
      <AppText variant="detail" style={[layout.fill, layout.centredText]}>
        {translate("stats.gridRules", {
          first: start + 1,
          last: start + columnCount,
          total: rules.length,
        })}
      </AppText>
      <IconAction
        icon={ChevronRightIcon}
        fill="card"
        label={translate("stats.nextRules")}
        disabled={start + columnCount >= rules.length}
        onPress={() => setRequestedStart(start + columnCount)}
      />
    </View>
  );

  const rows = [
    ...stages.map((stage) => ({ key: stage.id, type: "stage", render: () => renderStage(stage) })),
    createSingleRow("hint", () => (
      <AppText variant="caption" tone="secondary" style={styles.hint}>
        {translate("stats.gridHint")}
      </AppText>
    )),
  ];

  return (
    <Screen kind="pushed" title={translate("stats.grid")} subtitle={subtitle} footer={pager}>
      {rules.length === 0 ? (
        <EmptyState
          icon={LayoutGridIcon}
          message={translate("stats.notRecorded", { field: translate("field.ruleId") })}
        />
      ) : (
        <>
          <View style={{ paddingHorizontal: gutter }}>
            <GridLine>
              {visibleRules.map(({ id, name }) => (
                <Touchable
                  key={id}
                  aria-label={name}
                  onPress={() => openMatches({ title: name, filter: { ...filter, rules: [id] } })}
                  style={[
                    styles.rule,
                    { borderColor: getRuleColor(database, id) ?? "transparent" },
                  ]}
                >
                  <AppText
                    variant="tiny"
                    ink={getRuleInk(database, id)}
                    maxFontSizeMultiplier={LARGE_FONT_SCALE}
                    style={styles.ruleName}
                  >
                    {name}
                  </AppText>
                </Touchable>
              ))}
            </GridLine>
          </View>
          <RowList rows={rows} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  stage: { flexDirection: "row", alignItems: "center", gap: 3 },
  rule: { flex: 1, justifyContent: "flex-end", borderBottomWidth: 3, paddingBottom: 2 },
  ruleName: { textAlign: "center", letterSpacing: -0.3 },
  hint: { paddingTop: SPACING.small, textAlign: "center" },
});
