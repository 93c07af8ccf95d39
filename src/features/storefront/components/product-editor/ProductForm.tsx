import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { createFormResolver } from '../../../../components/createFormResolver';
import { FieldRow } from '../../../../components/FieldRow';
import { FormTextField } from '../../../../components/FormTextField';
import { ListCard } from '../../../../components/ListCard';
import { useToast } from '../../../../components/Toast';
import { CURRENCY_SYMBOLS } from '../../../../lib/money';
import type { Product } from '../../../../services/StorefrontApi';
import {
  createProductFormSchema,
  parsePenAmount,
  type ProductFormOutput,
  type ProductFormValues,
} from '../../productForm';
import type { QuoteItemValues } from '../../quoteItems';
import { useDeleteProductMutation, useSaveProductMutation } from '../../storefrontMutations';
import { useFormDraft } from '../../useFormDraft';
import { usePhotoList } from '../../usePhotoList';
import { DeletionRow } from '../DeletionRow';
import { FormScreen } from '../FormScreen';
import { ProductPhotosCard } from '../photos/ProductPhotosCard';
import { CostCard } from './CostCard';
import { VisibilityCard } from './VisibilityCard';

interface ProductFormProps {
  /** Absent for a new product. */
  product?: Product;
  /** The store no longer lists `product`. */
  isDeleted?: boolean;
  initialValues: ProductFormValues;
  onStartCalculation: () => void;
}

/** Each product has its own draft, and so do the blank form and each item of a quote. */
function getDraftKey(product: Product | undefined, initialValues: ProductFormValues): string {
  const { sourceQuoteId, name, unitCostPen } = initialValues;
  return product ? `product:${product.id}` : `new-product:${sourceQuoteId}:${name}:${unitCostPen}`;
}

export function ProductForm({
  product,
  isDeleted = false,
  initialValues,
  onStartCalculation,
}: ProductFormProps) {
  const { t } = useTranslation('storefront');
  const showToast = useToast();
  const photoList = usePhotoList(product?.photos ?? []);
  const [prefilledValues, setPrefilledValues] = useState<QuoteItemValues>(initialValues);
  const [saveProduct, saving] = useSaveProductMutation();
  const [deleteProduct, deletion] = useDeleteProductMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: initialValues,
    resolver: useMemo(() => createFormResolver(createProductFormSchema(t)), [t]),
  });
  const { control, formState, getValues, handleSubmit, setValue } = form;
  const draft = useFormDraft({ key: getDraftKey(product, initialValues), form, photoList });

  // The text of a product that another phone deleted can be saved as a new one. Its photos are gone.
  const isDeletedElsewhere = isDeleted && deletion.isUninitialized;
  const storedProduct = isDeletedElsewhere ? undefined : product;
  const removeDeletedPhotos = useEffectEvent(() => product?.photos.forEach(photoList.removePhoto));
  useEffect(() => {
    if (isDeletedElsewhere) removeDeletedPhotos();
  }, [isDeletedElsewhere]);

  async function submitProduct({ unitCostPen, ...values }: ProductFormOutput): Promise<void> {
    const fields = { ...values, photos: photoList.storedIds };
    // The server may have applied an attempt that failed.
    const storedFields = saving.isError ? undefined : storedProduct;
    const target = storedProduct
      ? { productId: storedProduct.id, storedFields }
      : { idempotencyKey: await draft.persistIdempotencyKey() };
    const { error } = await saveProduct({ target, fields, unitCostPen });
    if (error) return;
    draft.closeDraft();
    const visibleMessage = t(storedProduct ? 'editor.saved' : 'editor.added');
    showToast({ message: fields.visible ? visibleMessage : t('editor.savedHidden') });
  }

  /** Takes the cost of item and, in a new product, whatever else has not been typed. */
  function applyQuoteItem(item: QuoteItemValues): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('unitCostPen', item.unitCostPen, options);
    if (product) return;
    for (const name of ['name', 'pricePen', 'stock'] as const) {
      if (getValues(name) === prefilledValues[name]) setValue(name, item[name], options);
    }
    setPrefilledValues(item);
  }

  return (
    <FormScreen
      title={t(product ? 'editor.editTitle' : 'editor.newTitle')}
      submitLabel={t(storedProduct ? 'saveChanges' : 'editor.add')}
      onSubmit={handleSubmit(submitProduct)}
      isSaving={saving.isLoading}
      // The warning replaces the error of an update to the deleted product.
      saveError={saving.originalArgs?.target.productId === storedProduct?.id && saving.error}
      warning={isDeletedElsewhere ? t('editor.deletedElsewhere') : undefined}
      photoList={photoList}
      draft={draft}
      hasChanges={formState.isDirty}
      isFinished={saving.isSuccess || deletion.isSuccess}
    >
      <ProductPhotosCard photoList={photoList} />
      <Card>
        <FormTextField control={control} name="name" label={t('editor.name')} />
        <FieldRow minWidths={[140, 104]}>
          <FormTextField
            control={control}
            name="pricePen"
            label={t('editor.price')}
            prefix={CURRENCY_SYMBOLS.PEN}
            formatText={parsePenAmount}
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="stock"
            label={t('editor.stock')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          multiline
        />
      </Card>
      <VisibilityCard control={control} />
      <CostCard
        control={control}
        onSelectQuoteItem={applyQuoteItem}
        onStartCalculation={onStartCalculation}
      />
      {storedProduct && (
        <ListCard>
          <DeletionRow
            subject="product"
            onDelete={() => deleteProduct(storedProduct.id).unwrap().then(draft.closeDraft)}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
