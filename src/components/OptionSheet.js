import { View } from 'react-native';
import { RadioIndicator } from './ChoiceCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A radio list of `options` (a `value` and `ListRow` props each) that closes on a choice. */
export function OptionSheet({ options, selectedValue, onSelect, onDismiss, children, ...sheetProps }) {
  function selectOption(value) {
    onDismiss();
    onSelect(value);
  }
  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectOption(value)}
            {...rowProps}
          >
            <RadioIndicator isSelected={value === selectedValue} />
          </ListRow>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
