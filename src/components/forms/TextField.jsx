import {useField} from 'formik';
import {useContext, useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {FONTS} from '../../theme/tokens';
import Text from '../common/Text';
import TextInput from '../common/TextInput';
import FieldFrame from './FieldFrame';
import {InputRegistryContext} from './InputRegistryContext';

/**
 * A text input of a Form. Return moves to the next input; on the one marked `isLast` it closes the
 * keyboard. iOS adds the same key above its number pads. `right` is an element inside the frame.
 */
export default function TextField({
  name,
  label,
  hint,
  prefix,
  right,
  isLarge = false,
  isLast = false,
  multiline = false,
  validatesWhileTyping = false,
  onFocus,
  onBlur,
  ...props
}) {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField(name);
  const inputRegistry = useContext(InputRegistryContext);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const visibleError =
    touched || (validatesWhileTyping && value !== '') ? error : undefined;

  useEffect(() => {
    inputRegistry.set(name, inputRef);
    return () => inputRegistry.delete(name);
  }, [inputRegistry, name]);

  function handleReturn() {
    const names = [...inputRegistry.keys()];
    const nextInputRef = inputRegistry.get(names[names.indexOf(name) + 1]);
    if (nextInputRef && !isLast) {
      nextInputRef.current.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    // An empty field is reported on submit, so that passing through it moves nothing.
    if (value !== '') {
      setTouched(true);
    }
    onBlur?.();
  }

  const returnKeyProps = multiline
    ? {}
    : {
        returnKeyType: isLast ? 'done' : 'next',
        submitBehavior: 'submit',
        onSubmitEditing: handleReturn,
      };

  return (
    <FieldFrame
      label={label}
      error={visibleError}
      hint={hint}
      isFocused={isFocused}>
      {Boolean(prefix) && (
        <Text aria-hidden variant={isLarge ? 'headline' : 'input'}>
          {prefix}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(visibleError)}
        accessibilityHint={visibleError ?? hint}
        multiline={multiline}
        value={value}
        onChangeText={text => setValue(text)}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          isLarge && styles.largeInput,
          multiline && styles.multilineInput,
        ]}
        {...returnKeyProps}
        {...props}
      />
      {right}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 54},
  largeInput: {minHeight: 70, fontFamily: FONTS.extraBold, fontSize: 28},
  multilineInput: {
    minHeight: 96,
    paddingTop: 16,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
