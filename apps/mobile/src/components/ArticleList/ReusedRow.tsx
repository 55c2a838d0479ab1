import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * The list hands a row that has left to another item, along with any press, swipe or focus that it holds.
 * So a row that has been touched is made afresh instead, and what began on one item never ends on another.
 */
export function ReusedRow({ itemKey, children }: { itemKey: string; children: ReactNode }): ReactNode {
  const [touchedKey, setTouchedKey] = useState<string>();
  const [generation, setGeneration] = useState(0);
  if (touchedKey !== undefined && touchedKey !== itemKey) {
    setTouchedKey(undefined);
    setGeneration(generation + 1);
  }

  function noteTouch(): false {
    setTouchedKey(itemKey);
    return false;
  }

  return (
    <View key={generation} onStartShouldSetResponderCapture={noteTouch} onFocus={noteTouch}>
      {children}
    </View>
  );
}
