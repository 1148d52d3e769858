import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from './Button';
import { TextField } from './TextField';
import { MAX_TIER_LIST_NAME_LENGTH, tierListNameSchema } from '../domain/tier-list';
import { SPACING } from '../theme/tokens';

const formSchema = z.object({ name: tierListNameSchema });

interface TierListNameFormProps {
  initialName: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit: (name: string) => void;
  onCancel: () => void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

/** The content of a dialog that names a tier list. */
export function TierListNameForm({
  initialName,
  submitLabel,
  autoFocus,
  onSubmit,
  onCancel,
  children,
}: TierListNameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <TextField
        label={t('tiers.name')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        error={fieldState.error && t('tiers.nameError', { limit: MAX_TIER_LIST_NAME_LENGTH })}
        autoFocus={autoFocus}
        selectTextOnFocus
        enterKeyHint="done"
      />
      {children}
      <View style={styles.actions}>
        <Button label={submitLabel} onPress={() => submitForm()} />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs, marginTop: SPACING.xs } });
