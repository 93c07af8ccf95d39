import { useTranslation } from 'react-i18next';

import { ValueForm } from '../../../../components/ValueForm';
import { MAX_SCENARIO_NAME_LENGTH, type Quote } from '../../quote';
import { isScenarioNameTaken } from '../../scenarios/scenario';

interface ScenarioNameFormProps {
  initialName: string;
  otherScenarios: readonly Quote[];
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export function ScenarioNameForm({
  initialName,
  otherScenarios,
  ...submitProps
}: ScenarioNameFormProps) {
  const { t } = useTranslation('quotes');
  return (
    <ValueForm
      {...submitProps}
      label={t('scenarios.name')}
      inputMode="text"
      maxLength={MAX_SCENARIO_NAME_LENGTH}
      autoFocus
      initialText={initialName}
      parseValue={(text) => text.trim() || null}
      invalidMessage={t('scenarios.nameRequired')}
      validateValue={(name) =>
        isScenarioNameTaken(otherScenarios, name) ? t('scenarios.nameTaken') : undefined
      }
    />
  );
}
