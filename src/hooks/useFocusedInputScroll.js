import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {TextInput} from 'react-native';

// Leaves room for an error message of two lines.
const SPACE_BELOW_INPUT = 48;

/**
 * Props for a ScrollView that keep its focused input in view when the keyboard shrinks it. iOS
 * scrolls only at the moment of focus, which is before that.
 *
 * @param {(instance: object) => object} [getScrollView] For a list: returns its ScrollView.
 */
export function useFocusedInputScroll(getScrollView = instance => instance) {
  const navigation = useNavigation();
  const ref = useRef(null);
  const offsetRef = useRef(0);

  function handleLayout({nativeEvent: {layout}}) {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !navigation.isFocused()) {
      return;
    }
    const scrollView = getScrollView(ref.current);
    input.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const offset = top + height + SPACE_BELOW_INPUT - layout.height;
        if (offset > offsetRef.current) {
          scrollView.scrollTo({y: offset, animated: false});
        }
      },
      // The input is in a sheet, outside this scroll view.
      () => {},
    );
  }

  function handleScroll({nativeEvent}) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return {
    ref,
    onLayout: handleLayout,
    onScroll: handleScroll,
    scrollEventThrottle: 16,
  };
}
