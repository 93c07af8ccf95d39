import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useSelector } from 'react-redux';

import type { IconComponent } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { CalculatorRootState } from '../draft/createDraftSelectors';
import { useDraftEditor } from '../draft/DraftProvider';
import { useDiscardDraft } from '../draft/useDiscardDraft';
import { useSubmitDraft } from '../draft/useSubmitDraft';
import type { QuoteContent } from '../quoteInput';

export interface QuoteAction {
  icon: IconComponent;
  label: string;
  /** Receives the draft's content, under the same conditions as a save. */
  onPress: (content: QuoteContent) => unknown;
}

export function QuoteActionsCard({ actions }: { actions: readonly QuoteAction[] }) {
  const { selectIsEdited, selectShownInput } = useDraftEditor();
  const isEdited = useSelector(selectIsEdited);
  const hasResults = useSelector((state: CalculatorRootState) => selectShownInput(state) !== null);
  const submitDraft = useSubmitDraft();
  const discardAction = useDiscardDraft();
  const shownActions = hasResults ? actions : [];
  if (shownActions.length === 0 && !isEdited) {
    return null;
  }
  return (
    <ListCard>
      {shownActions.map(({ icon, label, onPress }) => (
        <ListRow key={label} icon={icon} title={label} onPress={() => submitDraft(onPress)} />
      ))}
      {isEdited && (
        <ListRow
          icon={RotateCcw}
          tone="neutral"
          title={discardAction.label}
          onPress={discardAction.onPress}
        />
      )}
    </ListCard>
  );
}
