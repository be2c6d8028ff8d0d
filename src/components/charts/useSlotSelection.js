import {useRef, useState} from 'react';
import {getSlotIndex} from '../../domain/chartAxis';

/**
 * Selects the item under a finger that taps or slides across the plot. Tapping the selected item
 * again clears the selection, and so does a touch that turns into a scroll.
 *
 * @param {Array<{key: string|number}>} items
 * @returns {{selectedIndex: number, responderProps: object}} The index is -1 without a selection.
 */
export function useSlotSelection(items, plotWidth) {
  const [selectedKey, setSelectedKey] = useState(null);
  const initialKeyRef = useRef(null);

  function getTouchedKey({nativeEvent}) {
    const x = nativeEvent.locationX;
    return items[getSlotIndex({slotCount: items.length, plotWidth, x})].key;
  }

  return {
    selectedIndex: items.findIndex(item => item.key === selectedKey),
    responderProps: {
      onStartShouldSetResponder: () => items.length > 0,
      // Returning nothing leaves the parent free to scroll on Android.
      onResponderGrant: () => {
        initialKeyRef.current = selectedKey;
      },
      onResponderMove: event => setSelectedKey(getTouchedKey(event)),
      onResponderRelease: event => {
        const key = getTouchedKey(event);
        setSelectedKey(key === initialKeyRef.current ? null : key);
      },
      onResponderTerminate: () => setSelectedKey(null),
    },
  };
}
