import History from 'lucide-react-native/icons/history';

import { Chip, ChipRow } from '../../../../components/Chip';
import type { NameSuggestionsProps } from '../../../calculator/components/form/NameFields';
import { useSuggestNamesQuery } from '../../quotesApi';

export function NameSuggestions({ field, text, onSelect }: NameSuggestionsProps) {
  const { data: names = [] } = useSuggestNamesQuery({ field, search: text });
  const suggestions = names.filter(({ name }) => name !== text.trim());
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ key, name }) => (
        <Chip
          key={key}
          variant="suggestion"
          icon={History}
          label={name}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
