import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { InputBar } from './InputBar';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      color="textMuted"
      label={t('clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBar
      {...props}
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      accessory={props.value !== '' && clearButton}
    />
  );
}
