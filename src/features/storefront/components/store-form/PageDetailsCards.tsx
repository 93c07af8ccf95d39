import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { FormTextField } from '../../../../components/FormTextField';
import { CardHeading } from '../../../../components/Heading';
import { OptionRow } from '../../../../components/OptionRow';
import { Text } from '../../../../components/Text';
import { parseHttpsUrl } from '../../parseHttpsUrl';
import { PAYMENT_METHODS, type StoreFormControl } from '../../storeForm';

/** The optional settings that the public page shows. */
export function PageDetailsCards({ control }: { control: StoreFormControl }) {
  const { t } = useTranslation('storefront');
  const { value: methods, onChange } = useController({ control, name: 'paymentMethods' }).field;
  const optionalLabel = <Text variant="caption">{t('optional')}</Text>;

  function toggleMethod(method: (typeof PAYMENT_METHODS)[number]): void {
    onChange(
      methods.includes(method) ? methods.filter((other) => other !== method) : [...methods, method],
    );
  }

  return (
    <>
      <Card>
        <CardHeading title={t('form.pageDetails')} accessory={optionalLabel} />
        <FormTextField
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          multiline
        />
        <FormTextField
          control={control}
          name="complaintsBookUrl"
          label={t('form.complaintsBook')}
          hint={t('form.complaintsBookHint')}
          formatText={parseHttpsUrl}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <CardHeading title={t('form.payments')} accessory={optionalLabel} />
        <Box gap="s">
          {PAYMENT_METHODS.map((method) => (
            <OptionRow
              key={method}
              role="checkbox"
              label={t(`paymentMethods.${method}`)}
              isSelected={methods.includes(method)}
              onPress={() => toggleMethod(method)}
            />
          ))}
        </Box>
      </Card>
    </>
  );
}
