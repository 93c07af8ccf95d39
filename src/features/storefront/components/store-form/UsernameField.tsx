import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Chip, ChipRow } from '../../../../components/Chip';
import { FormTextField } from '../../../../components/FormTextField';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { Store } from '../../../../services/StorefrontApi';
import type { StoreFormControl } from '../../storeForm';
import { deriveUsername, parseUsername } from '../../username';
import { useUsernameAvailability } from '../../useUsernameAvailability';

interface UsernameFieldProps {
  control: StoreFormControl;
  store?: Store;
  onSelectSuggestion: (username: string) => void;
}

export function UsernameField({ control, store, onSelectSuggestion }: UsernameFieldProps) {
  const { t } = useTranslation(['storefront', 'failures']);
  const [text, storeName] = useWatch({ control, name: ['username', 'name'] });
  const username = parseUsername(text);
  const { availability, isChecking } = useUsernameAvailability(
    username === store?.username ? null : username,
  );
  const derivedUsername = username === null ? deriveUsername(text || storeName) : null;
  const suggestions = derivedUsername ? [derivedUsername] : (availability?.suggestions ?? []);

  function getHint(): string {
    if (store?.usernameLocked) return t('failures:fields.locked');
    if (isChecking) return t('username.checking');
    return t(availability?.available ? 'username.available' : 'username.hint');
  }

  return (
    <Box>
      <FormTextField
        control={control}
        name="username"
        label={t('username.label')}
        prefix="@"
        formatText={parseUsername}
        hint={getHint()}
        error={availability?.reason && t(`failures:fields.${availability.reason}`)}
        accessory={
          availability?.available ? <Icon icon={CircleCheck} color="positive" /> : undefined
        }
        readOnly={store?.usernameLocked}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          <Box justifyContent="center">
            <Text variant="caption">{t('username.suggestions')}</Text>
          </Box>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              variant="suggestion"
              label={`@${suggestion}`}
              onPress={() => onSelectSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Box>
  );
}
