import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isSearchable } from '../../rules/search';
import { useSearchResults } from './useSearchResults';

const group = (heading, type, found) =>
  found.length > 0 ? [{ id: heading, type: 'heading' }, ...found.map((row) => ({ ...row, type }))] : [];

export function useSearch() {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [field, setField] = useState();
  const read = useSearchResults(text, field);
  const tooShort = !isSearchable(text);
  const found = tooShort || read.failure ? undefined : read.data;

  return {
    text,
    setText,
    field,
    toggleField: (chosen) => setField(chosen === field ? undefined : chosen),
    read,
    tooShort,
    capped: found?.capped,
    rows: found ? [...group('Indents', 'indent', found.indents), ...group('Lines', 'line', found.lines)] : [],
    open: (id, line) => navigation.navigate('Indent', line ? { id, line } : { id }),
  };
}
