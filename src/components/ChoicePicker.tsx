import { type ReactElement, useState } from 'react';

import { FilterChip } from './FilterChip';
import { RadioList, type RadioListProps } from './RadioList';
import { Sheet } from './Sheet';

interface PickerTriggerProps {
  /** The current choice's label. */
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

interface ChoicePickerProps<Value> extends RadioListProps<Value> {
  /** Renders the control that opens the choices. The default is a chip. */
  renderTrigger?: (triggerProps: PickerTriggerProps) => ReactElement;
}

export function ChoicePicker<Value>({ renderTrigger, onChange, ...listProps }: ChoicePickerProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = listProps.choices.find((choice) => choice.value === listProps.value)?.label ?? 'Choose';
  const triggerProps = { label, accessibilityLabel: `${listProps.label}: ${label}`, onPress: () => setIsOpen(true) };

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      {renderTrigger ? renderTrigger(triggerProps) : <FilterChip kind="menu" {...triggerProps} />}
      {isOpen && (
        <Sheet title={listProps.label} onDismiss={() => setIsOpen(false)}>
          <RadioList {...listProps} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
