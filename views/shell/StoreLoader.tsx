import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Provider } from "react-redux";
import { RotateCcwIcon, useChangeEffect } from "../../components";
import { translate } from "../../i18n";
import { alignToTimeZone } from "../../store/changeBuilders";
import { commitChange } from "../../store/commitChange";
import { openStore } from "../../store/openStore";
import { createSuccess } from "../../utils/result";
import { useClockSettings } from "../common/clock";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { describeContents } from "../transfer/useBackupImport";
import { LoadingScreen } from "./LoadingScreen";
import { RecoveryScreen } from "./recovery/RecoveryScreen";

preventAutoHideAsync();

/** Keeps the splash screen up until the data is loaded, however long that takes. */
export const StoreLoader = ({ children }: { children: ReactNode }) => {
  const services = useServices();
  const [result, setResult] = useState<Awaited<ReturnType<typeof openStore>>>();
  const isReady = result !== undefined;

  useEffect(() => {
    if (result === undefined) openStore(services).then(setResult);
  }, [result, services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  useEffect(() => services.files.deleteCachedFiles(), [services]);
  useChangeEffect(useClockSettings().timeZoneKey, () => {
    if (result?.ok)
      result.value.store.dispatch(commitChange(alignToTimeZone)).catch(services.reportError);
  });

  if (!isReady) return <LoadingScreen />;
  if (!result.ok)
    return <RecoveryScreen failure={result.error} onReload={() => setResult(undefined)} />;
  const { store, wasRestored } = result.value;
  return (
    <Provider store={store}>
      {children}
      {wasRestored && (
        <AlertSheet
          icon={RotateCcwIcon}
          title={translate("recovery.restoredTitle")}
          message={translate(
            "recovery.restoredMessage",
            describeContents(store.getState().database),
          )}
          onClose={() => setResult(createSuccess({ store, wasRestored: false }))}
        />
      )}
    </Provider>
  );
};
