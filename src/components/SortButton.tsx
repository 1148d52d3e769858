import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ChoiceSheet } from './ChoiceSheet';
import { FLAVOR_SORTS, type FlavorSort } from '../domain/flavor-sort';

interface SortButtonProps {
  sort: FlavorSort;
  onChange: (sort: FlavorSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.sort.${sort}`);
  return (
    <>
      <Button
        variant="text"
        icon="swap-vertical"
        isCompact
        label={label}
        accessibilityLabel={t('common.sortedBy', { sort: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('common.sortBy')}
          options={FLAVOR_SORTS.map((value) => ({ value, label: t(`common.sort.${value}`) }))}
          selectedValue={sort}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
