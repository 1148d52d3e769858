import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, FormSection } from './FormSection';
import { BrandList } from '../../components/BrandList';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { CATEGORIES } from '../../domain/catalog';
import {
  MAX_BRAND_LENGTH,
  MAX_NAME_LENGTH,
  type CustomFlavorInput,
} from '../../domain/custom-flavor';
import { searchNames } from '../../domain/search';
import { foldText } from '../../domain/text';
import { useFlavorIndex } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const MAX_SUGGESTION_COUNT = 3;

export interface FieldProps {
  control: Control<CustomFlavorInput>;
}

export function NameField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage =
    fieldState.error?.type === 'too_big'
      ? t('customFlavor.tooLong', { limit: MAX_NAME_LENGTH })
      : t('customFlavor.nameRequired');
  return (
    <TextField
      ref={ref}
      label={t('customFlavor.name')}
      placeholder={t('customFlavor.namePlaceholder')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      value={value}
      error={fieldState.invalid ? errorMessage : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

/** Free text, with matching catalog brands as suggestions and the whole list in a sheet. */
export function BrandField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { brands } = useFlavorIndex();
  const { field, fieldState } = useController({ control, name: 'brand' });
  const { ref, value, onChange, onBlur } = field;
  const [isPicking, setIsPicking] = useState(false);
  const foldedValue = foldText(value);
  const catalogBrand = brands.find((brand) => foldText(brand.name) === foldedValue);
  const matches = searchNames(value, brands, (brand) => brand.name);
  const suggestions = foldedValue === '' || catalogBrand ? [] : matches;

  return (
    <View style={styles.brand}>
      <TextField
        ref={ref}
        label={t('common.brand')}
        placeholder={t('customFlavor.optional')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={value}
        error={fieldState.error && t('customFlavor.tooLong', { limit: MAX_BRAND_LENGTH })}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <ChipGroup>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name }) => (
          <Chip
            key={id}
            kind="radio"
            label={name}
            isSelected={false}
            onPress={() => onChange(name)}
          />
        ))}
        {brands.length > 0 && (
          <Chip
            kind="menu"
            label={t('customFlavor.allBrands')}
            isSelected={false}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ChipGroup>
      {isPicking && (
        <Sheet isFullHeight title={t('common.brand')} onClose={() => setIsPicking(false)}>
          <BrandList
            role="radio"
            selectedIds={catalogBrand ? [catalogBrand.id] : []}
            onPress={(brand) => {
              onChange(brand.name);
              setIsPicking(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

export function CategoryField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  return (
    <FormSection title={t('common.category')}>
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            kind="radio"
            label={t(`flavor.category.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </FormSection>
  );
}

const styles = StyleSheet.create({ brand: { gap: SPACING.xs } });
