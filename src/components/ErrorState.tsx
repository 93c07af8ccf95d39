import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { Action } from './useExclusiveAction';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: Action;
}

/** Fills a screen whose content could not be loaded. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icons={[CircleAlert, RefreshCw]}
      tone="negative"
      title={title}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
