import type {LucideIcon} from 'lucide-react-native';
import {type ReactElement, useState} from 'react';

import {ListCard} from './Card';
import {ListRow, RadioRow} from './ListRow';
import {Sheet} from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface PickerRowProps<Value> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Explains the choice in the sheet. */
  message?: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function PickerRow<Value extends string | number>({
  message,
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        message={message}
      >
        <ListCard variant="inset">
          {options.map(option => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
