import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Fields';
import { ChipGroup, FormSection } from './FormSection';
import { TagChip } from './TagChip';
import { TagPicker } from './TagPicker';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { MAX_TAG_COUNT } from '../../domain/custom-flavor';
import { getTagLabel } from '../../domain/flavor';
import { capitalize } from '../../domain/text';
import { useLanguage } from '../../i18n/hooks';
import { useFlavorIndex } from '../../store/hooks';

export function TagsField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { tagsById } = useFlavorIndex();
  const language = useLanguage();
  const { value: tagIds, onChange } = useController({ control, name: 'tags' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);

  return (
    <FormSection
      title={t('customFlavor.tags')}
      detail={t('customFlavor.usage', { used: tagIds.length, limit: MAX_TAG_COUNT })}
    >
      <ChipGroup>
        {tagIds.map((tagId) => {
          const tag = capitalize(getTagLabel(tagsById, tagId, language));
          return (
            <TagChip
              key={tagId}
              tagId={tagId}
              text={tag}
              label={t('customFlavor.removeTag', { tag })}
              isSelected
              selectedIcon="close"
              onPress={() => onChange(tagIds.filter((id) => id !== tagId))}
            />
          );
        })}
        <Chip
          kind="menu"
          label={t('customFlavor.chooseTags')}
          isSelected={false}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <Sheet isFullHeight title={t('customFlavor.tags')} onClose={closePicker}>
          <TagPicker selectedIds={tagIds} onChange={onChange} onDone={closePicker} />
        </Sheet>
      )}
    </FormSection>
  );
}
