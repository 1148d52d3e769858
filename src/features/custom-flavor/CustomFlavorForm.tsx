import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandField, CategoryField, NameField } from './Fields';
import { PhotosField } from './PhotosField';
import { TagsField } from './TagsField';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { BottomBar, Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { customFlavorInputSchema, type CustomFlavorInput } from '../../domain/custom-flavor';
import { SPACING } from '../../theme/tokens';

interface CustomFlavorFormProps {
  title: string;
  defaultValues: CustomFlavorInput;
  /** Resolves to the flavor's id, and rejects if a photo cannot be stored. */
  onSave: (input: CustomFlavorInput) => Promise<string>;
  onSaved: (flavorId: string) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function CustomFlavorForm({
  title,
  defaultValues,
  onSave,
  onSaved,
  children,
}: CustomFlavorFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customFlavorInputSchema),
    mode: 'onChange',
    defaultValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [savedId, setSavedId] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const closeFailure = () => setHasSaveFailed(false);
  const submitForm = handleSubmit((input) =>
    onSave(input).then(setSavedId, () => setHasSaveFailed(true)),
  );

  // Navigation has to wait for the render that disables the guard.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId !== null) notifySaved(savedId);
  }, [savedId]);

  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent contentContainerStyle={styles.content}>
        {children}
        <NameField control={control} />
        <BrandField control={control} />
        <CategoryField control={control} />
        <TagsField control={control} />
        <PhotosField control={control} />
      </ScrollContent>
      <BottomBar>
        <Button label={t('common.save')} isBusy={isSubmitting} onPress={() => void submitForm()} />
      </BottomBar>
      <UnsavedChangesGuard hasChanges={isDirty && savedId === null} />
      {hasSaveFailed && (
        <Dialog
          title={t('customFlavor.saveFailedTitle')}
          message={t('customFlavor.saveFailedMessage')}
          actions={[{ label: t('customFlavor.keepEditing'), onPress: closeFailure }]}
          onClose={closeFailure}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingTop: SPACING.sm } });
