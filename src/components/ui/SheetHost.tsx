import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<
  (update: (count: number) => number) => void
>(() => undefined);

/** Hides the screens from screen readers for as long as the calling sheet is mounted. */
export function useHiddenScreens(): void {
  const updateSheetCount = use(SheetCountContext);
  useEffect(() => {
    updateSheetCount(count => count + 1);
    return () => updateSheetCount(count => count - 1);
  }, [updateSheetCount]);
}

/** Renders the open sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, updateSheetCount] = useState(0);
  const hasSheet = sheetCount > 0;
  return (
    <SheetCountContext value={updateSheetCount}>
      <BottomSheetModalProvider>
        <View
          style={styles.screens}
          accessibilityElementsHidden={hasSheet}
          importantForAccessibility={hasSheet ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
