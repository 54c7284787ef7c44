import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  createContext,
  use,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";
import { layout } from "../theme/theme";

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** While the caller is mounted, hides the screens from screen readers. */
export const useInertBackground = () => {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
};

/** Sheets render here, above the router, so their content cannot use the store or navigation. */
export const SheetHost = ({ children }: { children: ReactNode }) => {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          style={layout.fill}
          testID="coverableLayer"
          aria-hidden={overlayCount > 0}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OverlayCountContext>
  );
};
