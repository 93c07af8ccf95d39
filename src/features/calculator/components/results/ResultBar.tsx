import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../../../components/Badge';
import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { FailureBanner } from '../../../../components/FailureBanner';
import { useDraftEditor } from '../../draft/DraftProvider';
import { useSubmitDraft } from '../../draft/useSubmitDraft';
import type { QuoteContent } from '../../quoteInput';
import type { QuoteRoute } from '../../quoteResult';
import { KeyFigures } from './KeyFigures';
import { useIsNarrowBar } from './useIsNarrowBar';

export interface SaveProps {
  /** Receives valid content within the simplified limit. The button is busy until it settles. */
  onSave: (content: QuoteContent) => unknown;
  /** The error of the last save, shown above the button. */
  saveError?: unknown;
  /** The initial content is stored, so the button reads "Saved" until the next edit. */
  isSaved?: boolean;
}

function SaveButton({ onSave, isSaved }: SaveProps) {
  const { t } = useTranslation(['calculator', 'common']);
  const isEdited = useSelector(useDraftEditor().selectIsEdited);
  const submitDraft = useSubmitDraft();
  const isNarrow = useIsNarrowBar();
  if (isSaved && !isEdited) {
    return <Badge icon={Check} label={t('bar.saved')} />;
  }
  return (
    <Button
      variant="accent"
      size={isNarrow ? 'small' : 'regular'}
      label={t('common:save')}
      onPress={() => submitDraft(onSave)}
    />
  );
}

interface ResultBarProps extends SaveProps {
  onShowBreakdown: () => void;
  onRouteChange: (route: QuoteRoute) => void;
}

/** Keeps the result and the main action in view above the keyboard. */
export function ResultBar({
  onShowBreakdown,
  onRouteChange,
  saveError,
  ...saveProps
}: ResultBarProps) {
  const { t } = useTranslation('calculator');
  const needsSimplified = useSelector(useDraftEditor().selectNeedsSimplified);
  if (needsSimplified) {
    return (
      <Button
        variant="accent"
        trailingIcon={ArrowRight}
        label={t('switchTo.simplified')}
        onPress={() => onRouteChange('simplified')}
      />
    );
  }
  return (
    <>
      <FailureBanner error={saveError} />
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <KeyFigures onShowBreakdown={onShowBreakdown} />
        <SaveButton {...saveProps} />
      </Box>
    </>
  );
}
