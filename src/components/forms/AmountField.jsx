import {useFormatter} from '../../context/FormatterContext';
import TextField from './TextField';

export default function AmountField(props) {
  const {currencySymbol, fractionDigits} = useFormatter();
  return (
    <TextField
      prefix={currencySymbol}
      inputMode={fractionDigits > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...props}
    />
  );
}
