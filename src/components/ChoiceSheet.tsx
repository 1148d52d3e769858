import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one of its options is chosen. */
export function ChoiceSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, label, icon }) => (
        <OptionRow
          key={label}
          role="radio"
          label={label}
          icon={icon}
          isChecked={value === selectedValue}
          onPress={() => {
            onSelect(value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
