import { useMemo, useState, useSyncExternalStore } from "react";
import { ActionRow, ErrorMessage, RotateCcwIcon, RowGroup, SectionHeading } from "../../components";
import {
  formatDate,
  formatMatchCount,
  joinDetails,
  joinList,
  joinSentences,
  translate,
} from "../../i18n";
import type { MatchDifference } from "../../stats/matchDifference";
import { isExpired } from "../../store/persistence/Replica";
import type { RestorePoint } from "../../store/persistence/manifest";
import { getRestorePoints, previewRestore } from "../../store/restoreThunks";
import { useClockSettings, useCurrentMinute } from "../common/clock";
import { formatRelativeDay } from "../common/labels";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { useRestore } from "../common/saving/useMajorChange";
import { useSaveAction } from "../common/saving/useSaveAction";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useAppDispatch } from "../common/storeHooks";

const describeDifference = (difference: MatchDifference) =>
  joinSentences([
    ...(["removedLoggedCount", "removedImportedCount", "changedCount", "addedCount"] as const).map(
      (name) =>
        difference[name] > 0 &&
        translate(`restore.${name}`, { matches: formatMatchCount(difference[name]) }),
    ),
    translate("restore.message"),
  ]);

export const RestorePointsSection = () => {
  // The formatted times depend on the clock's settings, which the compiler cannot see.
  "use no memo";
  useClockSettings();
  const dispatch = useAppDispatch();
  const runWithProgress = useProgressRunner();
  const restorePoint = useRestore();
  const { runSave, failure } = useSaveAction();
  const now = useCurrentMinute();
  const { subscribe, getValue } = useMemo(() => dispatch(getRestorePoints()), [dispatch]);
  const points = useSyncExternalStore(subscribe, getValue)
    .filter((point) => !isExpired(point, now))
    .reverse();
  const [preview, setPreview] = useState<{ point: RestorePoint; difference: MatchDifference }>();
  if (points.length === 0) return null;

  const describePoint = ({ cause: { kind, name = "" }, createdAt }: RestorePoint) =>
    joinList([translate(`restoreCause.${kind}`, { name }), formatRelativeDay(createdAt, now)]);

  const openPreview = (point: RestorePoint) =>
    runSave(async () => {
      const difference = await runWithProgress(translate("recovery.checking"), (onProgress) =>
        dispatch(previewRestore(point, onProgress)),
      );
      setPreview({ point, difference });
    });

  return (
    <>
      <SectionHeading title={translate("restore.title")} />
      {failure && <ErrorMessage message={translate("restore.unreadable")} />}
      <RowGroup>
        {points.map((point) => (
          <ActionRow
            key={point.createdAt}
            icon={RotateCcwIcon}
            title={describePoint(point)}
            subtitle={joinDetails([
              formatDate(point.createdAt, "time"),
              formatMatchCount(point.snapshot.matchCount),
            ])}
            onPress={() => openPreview(point)}
          />
        ))}
      </RowGroup>
      {preview && (
        <ConfirmationSheet
          icon={RotateCcwIcon}
          title={describePoint(preview.point)}
          message={describeDifference(preview.difference)}
          confirmLabel={translate("picker.restore")}
          onConfirm={() => restorePoint(preview.point)}
          onClose={() => setPreview(undefined)}
        />
      )}
    </>
  );
};
