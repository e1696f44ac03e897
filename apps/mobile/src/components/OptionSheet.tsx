import { ListGroup } from './ListGroup';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';

export interface OptionPickerProps<T> {
  title: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
}

/** Picks one of a few options. A long list uses SearchPicker. */
export function OptionSheet<T>({ title, options, value, onChange, onClose }: OptionPickerProps<T>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
