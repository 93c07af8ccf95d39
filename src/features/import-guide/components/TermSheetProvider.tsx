import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { TermId } from '../articles';

const ExplainTermContext = createContext<((termId: TermId) => void) | null>(null);

/** Returns a function that opens the plain explanation of a customs term. */
export function useExplainTerm(): (termId: TermId) => void {
  const explainTerm = use(ExplainTermContext);
  if (!explainTerm) {
    throw new Error('useExplainTerm: no TermSheetProvider above this component');
  }
  return explainTerm;
}

export function TermSheetProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('importGuide');
  // The term outlives isOpen so that the sheet keeps its text while it fades out.
  const [termId, setTermId] = useState<TermId>('fob');
  const [isOpen, setIsOpen] = useState(false);
  const explainTerm = useCallback((selectedTermId: TermId) => {
    setTermId(selectedTermId);
    setIsOpen(true);
  }, []);

  return (
    <ExplainTermContext value={explainTerm}>
      {children}
      <Sheet isOpen={isOpen} title={t(`sections.${termId}.title`)} onClose={() => setIsOpen(false)}>
        <Text paddingBottom="m">{t(`sections.${termId}.body`)}</Text>
      </Sheet>
    </ExplainTermContext>
  );
}
