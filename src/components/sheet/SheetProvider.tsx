import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OpenSheetEntry {
  id: string;
  isDimmed: boolean;
}

const OpenSheetsContext = createContext<OpenSheetEntry[]>([]);
const SetOpenSheetsContext = createContext<
  Dispatch<SetStateAction<OpenSheetEntry[]>>
>(() => {
  throw new Error('Sheet requires a SheetProvider above it');
});

/** Lists a sheet as open for as long as the caller is mounted, and returns its id. */
export function useOpenSheetId(isDimmed: boolean): string {
  const sheetId = useId();
  const setOpenSheets = use(SetOpenSheetsContext);
  useEffect(() => {
    setOpenSheets(sheets => [...sheets, { id: sheetId, isDimmed }]);
    return () =>
      setOpenSheets(sheets => sheets.filter(({ id }) => id !== sheetId));
  }, [isDimmed, setOpenSheets, sheetId]);
  return sheetId;
}

/** False while the sheet slides out, which it does after its owner has unmounted. */
export function useIsSheetOpen(sheetId: string): boolean {
  return use(OpenSheetsContext).some(({ id }) => id === sheetId);
}

/** Hosts the sheets above `children`, and keeps screen readers out of `children` while one dims them. */
export default function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [openSheets, setOpenSheets] = useState<OpenSheetEntry[]>([]);
  const isCovered = openSheets.some(({ isDimmed }) => isDimmed);
  return (
    <SetOpenSheetsContext value={setOpenSheets}>
      <OpenSheetsContext value={openSheets}>
        <BottomSheetModalProvider>
          {/* A dialog's aria-modal hides only its siblings on iOS, and nothing on Android. */}
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={
              isCovered ? 'no-hide-descendants' : 'auto'
            }
            style={styles.screens}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetsContext>
    </SetOpenSheetsContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
