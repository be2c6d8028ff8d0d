import {useState} from 'react';
import ListRow from '../common/ListRow';
import SelectSheet from '../common/SelectSheet';

/** A row that shows the selected one of `options`, and opens them in a SelectSheet. */
export default function ChoiceRow({title, options, value, onSelect, ...props}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={title}
        subtitle={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <SelectSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
