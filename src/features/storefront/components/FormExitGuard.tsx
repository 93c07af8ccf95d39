import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

export interface FormExitGuardProps {
  hasChanges: boolean;
  /** Leaves the page without asking: the form was saved, or its subject deleted. */
  isFinished?: boolean;
  onDiscard: () => void;
}

/** Asks before the page that renders it is left with unsaved changes. */
export function FormExitGuard({ hasChanges, isFinished = false, onDiscard }: FormExitGuardProps) {
  const { t } = useTranslation('storefront');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Leaving in an effect lets usePreventRemove see isFinished first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function discardChanges(): void {
    onDiscard();
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
