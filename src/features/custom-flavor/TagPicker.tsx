import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from './FormSection';
import { TagChip } from './TagChip';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BottomBar } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../components/use-announcement';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../domain/custom-flavor';
import { getTagLabel } from '../../domain/flavor';
import { searchNames } from '../../domain/search';
import { capitalize, compareText, foldText } from '../../domain/text';
import { useLanguage } from '../../i18n/hooks';
import { useFlavorIndex } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

/** The active catalog tags and `selectedIds`, by label. */
function useTagOptions(selectedIds: string[]) {
  const { tagsById } = useFlavorIndex();
  const language = useLanguage();
  const activeIds = [...tagsById.values()].filter((tag) => tag.active).map((tag) => tag.id);
  return [...new Set([...activeIds, ...selectedIds])]
    .map((id) => {
      const label = capitalize(getTagLabel(tagsById, id, language));
      return { id, label, foldedLabel: foldText(label) };
    })
    .sort((left, right) => compareText(left.foldedLabel, right.foldedLabel));
}

interface TagPickerProps {
  selectedIds: string[];
  onChange: (tagIds: string[]) => void;
  onDone: () => void;
}

/** The content of a full-height sheet. Text that names no catalog tag can become an own tag. */
export function TagPicker({ selectedIds, onChange, onDone }: TagPickerProps) {
  const { t } = useTranslation();
  const options = useTagOptions(selectedIds);
  const [query, setQuery] = useState('');
  const ownTag = query.trim();
  const foldedOwnTag = foldText(ownTag);
  const isNewTag = ownTag !== '' && !options.some((tag) => tag.foldedLabel === foldedOwnTag);
  const isFull = selectedIds.length >= MAX_TAG_COUNT;
  const isTooLong = ownTag.length > MAX_TAG_LENGTH;

  function getLimitMessage() {
    if (isFull) return t('customFlavor.tagLimit', { limit: MAX_TAG_COUNT });
    return isTooLong ? t('customFlavor.tooLong', { limit: MAX_TAG_LENGTH }) : undefined;
  }
  const limitMessage = getLimitMessage();
  useAnnouncement(limitMessage);

  function toggleTag(tagId: string) {
    const otherIds = selectedIds.filter((id) => id !== tagId);
    onChange(selectedIds.includes(tagId) ? otherIds : [...otherIds, tagId]);
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField label={t('customFlavor.searchTags')} value={query} onChangeText={setQuery} />
        <AppText variant="secondary">
          {limitMessage ??
            t('customFlavor.usage', { used: selectedIds.length, limit: MAX_TAG_COUNT })}
        </AppText>
      </View>
      <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <ChipGroup>
          {searchNames(query, options, (tag) => tag.label).map(({ id, label }) => {
            const isSelected = selectedIds.includes(id);
            return (
              <TagChip
                key={id}
                tagId={id}
                text={label}
                label={label}
                role="checkbox"
                aria-checked={isSelected}
                isSelected={isSelected}
                selectedIcon="check"
                disabled={isFull && !isSelected}
                onPress={() => toggleTag(id)}
              />
            );
          })}
        </ChipGroup>
        {isNewTag && (
          <Button
            icon="plus"
            variant="tonal"
            label={t('customFlavor.addOwnTag', { tag: ownTag })}
            isDisabled={isFull || isTooLong}
            onPress={() => onChange([...new Set([...selectedIds, ownTag])])}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button label={t('common.done')} onPress={onDone} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  content: { paddingTop: SPACING.xs },
});
