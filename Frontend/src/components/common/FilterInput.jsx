import Search from 'lucide-react-native/icons/search';
import { Input } from './Input.jsx';

/** The field over a list of names. Its label is also its placeholder. */
export function FilterInput({ label, ...input }) {
  return (
    <Input
      label={label}
      hideLabel
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="done"
      {...input}
    />
  );
}
