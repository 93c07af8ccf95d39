import { useTranslation } from 'react-i18next';

import { getCategoryStatus, getPermitAgency, type CategoryId } from '../categories';

/** Returns a category's translated name and its permit status in one line. */
export function useCategoryText(categoryId: CategoryId): { name: string; status: string } {
  const { t } = useTranslation('importGuide');
  return {
    name: t(`categories.${categoryId}`),
    status: t(`status.${getCategoryStatus(categoryId)}`, { agency: getPermitAgency(categoryId) }),
  };
}
