import {useField} from 'formik';
import SwitchRow from '../common/SwitchRow';

/** A boolean of a Form. Put it in a RowCard. */
export default function SwitchField({name, ...props}) {
  const [{value}, , {setValue}] = useField(name);
  return <SwitchRow value={value} onChange={setValue} {...props} />;
}
