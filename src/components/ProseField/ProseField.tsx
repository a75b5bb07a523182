import { useWindowDimensions } from 'react-native';
import { TextField, type TextFieldProps } from '../TextField/TextField';

/** About what a narrow phone fits on a line. */
const LINE_LENGTH = 26;

/** More would not fit above the keyboard, so the field scrolls. */
const MOST_LINES = 6;

/** For a memo or a label. It grows with its text, and the return key ends the entry. */
export function ProseField(props: TextFieldProps & { value: string }) {
  const { fontScale } = useWindowDimensions();
  const lines = props.value
    .split('\n')
    .reduce((sum, { length }) => sum + (Math.ceil((length * fontScale) / LINE_LENGTH) || 1), 0);
  return (
    <TextField
      multiline
      numberOfLines={Math.min(lines, MOST_LINES)}
      submitBehavior="blurAndSubmit"
      // The browser's name for the same.
      blurOnSubmit
      enterKeyHint="done"
      autoCapitalize="sentences"
      {...props}
    />
  );
}
