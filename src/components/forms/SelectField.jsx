import {useField} from 'formik';
import {useState} from 'react';
import SelectSheet from '../common/SelectSheet';
import PickerField from './PickerField';

/** A field of a Form that takes one of the `options` of a SelectSheet. `fallbackText` stands for any other value. */
export default function SelectField({
  name,
  label,
  options,
  fallbackText = '',
  onSelect,
  ...props
}) {
  const [{value}, {error}, {setValue}] = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function handleSelect(nextValue) {
    setValue(nextValue);
    onSelect?.(nextValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="menu-down"
        text={selectedOption?.label ?? fallbackText}
        error={error}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
