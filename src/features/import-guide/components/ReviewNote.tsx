import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { GUIDE_REVIEW_DATE } from '../categories';

export function ReviewNote() {
  const { t } = useTranslation('importGuide');
  const dateFormat = useDateFormat();
  return (
    <Text variant="caption" textAlign="center" paddingHorizontal="l" paddingTop="xs">
      {t('reviewNote', { date: dateFormat.formatDate(GUIDE_REVIEW_DATE, 'longWithYear') })}
    </Text>
  );
}
