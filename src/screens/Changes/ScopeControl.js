import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/OptionSheet';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { describeScope } from './previewText';

const SCOPE_OPTIONS = [
  {
    value: 'replace',
    icon: 'swap-horizontal',
    title: 'The whole schedule',
    description: 'Days that it leaves out are removed.',
  },
  {
    value: 'update',
    icon: 'calendar-edit',
    title: 'Part of the schedule',
    description: 'Days that it leaves out stay.',
  },
  {
    value: 'append',
    icon: 'calendar-plus',
    title: 'Extra days',
    description: 'A new block. Your other days stay.',
  },
];

/** States what the import will do to days that the PDF leaves out, and lets the user change that. */
export function ScopeControl({ preview }) {
  const { setImportScope } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.control}>
      <AppText variant="caption" color="secondaryText" style={styles.statement}>
        {describeScope(preview)}
      </AppText>
      <TextButton label="Change" accessibilityLabel="Change what this PDF covers" onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title="What does this PDF cover?"
        options={SCOPE_OPTIONS}
        selectedValue={preview.importScope}
        onSelect={setImportScope}
        onDismiss={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  statement: { flex: 1 },
});
