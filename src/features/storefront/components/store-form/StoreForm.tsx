import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toFailure } from '../../../../api/Failure';
import { Banner } from '../../../../components/Banner';
import { createFormResolver } from '../../../../components/createFormResolver';
import { Card } from '../../../../components/Card';
import { FormTextField } from '../../../../components/FormTextField';
import { useToast } from '../../../../components/Toast';
import type { Store } from '../../../../services/StorefrontApi';
import { formatContactNumber } from '../../contactNumber';
import {
  createStoreFormSchema,
  NEW_STORE_VALUES,
  toStoreFormValues,
  type StoreFormOutput,
} from '../../storeForm';
import { useSaveStoreMutation } from '../../storefrontMutations';
import { useFormDraft } from '../../useFormDraft';
import { usePhotoList } from '../../usePhotoList';
import { FormScreen } from '../FormScreen';
import { LogoCard } from '../photos/LogoCard';
import { PageDetailsCards } from './PageDetailsCards';
import { PublishNowCard } from './PublishNowCard';
import { UsernameField } from './UsernameField';

const TEXT_FIELD_NAMES = ['name', 'username', 'contactNumber', 'complaintsBookUrl'] as const;
/** Above this scale, the last digits of a Peruvian number are out of view at 320 pt. */
const MAX_CONTACT_NUMBER_FONT_SCALE = 1.6;

/** Returns the server's errors that belong beside a text field. */
function listFieldErrors(error: unknown) {
  const { fields = [] } = toFailure(error);
  return TEXT_FIELD_NAMES.flatMap((name) =>
    fields.filter(({ field }) => field === name).map(({ code }) => ({ name, code })),
  );
}

/** Edits store or, without one, sets up a new store with the essential fields only. */
export function StoreForm({ store }: { store?: Store }) {
  const { t } = useTranslation('storefront');
  const { t: translateFailure } = useTranslation('failures');
  const showToast = useToast();
  const photoList = usePhotoList(store?.logoPhotoId ? [store.logoPhotoId] : []);
  const [saveStore, saving] = useSaveStoreMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: store ? toStoreFormValues(store) : NEW_STORE_VALUES,
    resolver: useMemo(() => createFormResolver(createStoreFormSchema(t)), [t]),
  });
  const { control, formState, handleSubmit, setError, setValue } = form;
  const draft = useFormDraft({
    key: store ? `store:${store.id}` : 'new-store',
    form,
    photoList,
    lockedValues: store?.usernameLocked ? { username: store.username } : undefined,
  });

  async function submitStore(values: StoreFormOutput): Promise<void> {
    const { error } = await saveStore({ ...values, logoPhotoId: photoList.storedIds[0] });
    if (!error) {
      draft.closeDraft();
      return showToast({ message: t(store ? 'form.saved' : 'form.created') });
    }
    for (const { name, code } of listFieldErrors(error)) {
      setError(name, { message: translateFailure(`fields.${code}`) }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t(store ? 'form.editTitle' : 'form.setupTitle')}
      submitLabel={t(store ? 'saveChanges' : 'form.create')}
      onSubmit={handleSubmit(submitStore)}
      isSaving={saving.isLoading}
      saveError={listFieldErrors(saving.error).length === 0 && saving.error}
      photoList={photoList}
      draft={draft}
      hasChanges={formState.isDirty}
      // After a setup the page stays open and shows whatever needed the store.
      isFinished={store !== undefined && saving.isSuccess}
    >
      <LogoCard photoList={photoList} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          autoCapitalize="words"
        />
        <UsernameField
          control={control}
          store={store}
          onSelectSuggestion={(username) =>
            setValue('username', username, { shouldDirty: true, shouldValidate: true })
          }
        />
        <FormTextField
          control={control}
          name="contactNumber"
          label={t('form.contactNumber')}
          hint={t('form.contactNumberHint')}
          formatText={formatContactNumber}
          maxFontSizeMultiplier={MAX_CONTACT_NUMBER_FONT_SCALE}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="done"
        />
      </Card>
      {!store?.usernameLocked && <Banner tone="info" message={t('username.lockNote')} />}
      {store ? <PageDetailsCards control={control} /> : <PublishNowCard control={control} />}
    </FormScreen>
  );
}
