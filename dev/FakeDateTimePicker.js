import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { Button, Dialog, HelperText, Portal, TextInput } from 'react-native-paper';

const FORMATS = {
  date: { pattern: 'yyyy-MM-dd', example: '2027-06-07' },
  time: { pattern: 'HH:mm', example: '06:30' },
};

/** Stands in for the native picker in the browser and in Jest: a text field labelled "<label> value", and Done. */
export function FakeDateTimePicker({ mode, label, value, onConfirm, onDismiss }) {
  const [text, setText] = useState(value ?? '');
  const { pattern, example } = FORMATS[mode];
  const isValid = text.length === pattern.length && isMatch(text, pattern);

  function confirmText() {
    if (isValid) onConfirm(text);
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <Dialog.Title>{label}</Dialog.Title>
        <Dialog.Content>
          <TextInput
            mode="outlined"
            accessibilityLabel={`${label} value`}
            autoFocus
            selectTextOnFocus
            value={text}
            error={!isValid}
            onChangeText={setText}
            onSubmitEditing={confirmText}
          />
          <HelperText type={isValid ? 'info' : 'error'}>For example {example}</HelperText>
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onDismiss}>Cancel</Button>
          <Button disabled={!isValid} onPress={confirmText}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
