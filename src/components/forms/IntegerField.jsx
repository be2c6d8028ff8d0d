import TextField from './TextField';

export default function IntegerField(props) {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}
