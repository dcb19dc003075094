import { useState } from 'react';

import { RowGroup } from '../Card';
import { CheckRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { PickerField } from './TextField';

/** One choice among many `options`, each `{ value, label }`, picked in a sheet. */
export function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    onChange(option.value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <CheckRow
                key={option.value}
                role="radio"
                title={option.label}
                isChecked={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
