import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { RadioIndicator } from '../../components/ChoiceCard';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { PapersIllustration } from '../../components/PapersIllustration';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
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

/** An extra call sheet joins the current block, so that each night's does not start a new one. */
function listQuestionOptions(documentKind) {
  return [
    {
      value: 'replace',
      icon: 'swap-horizontal',
      title: 'New dates',
      description: 'The shoot has moved to these dates.',
    },
    {
      value: documentKind === 'call_sheet' ? 'update' : 'append',
      icon: 'calendar-plus',
      title: 'Extra days',
      description: 'Add these, and keep your others.',
    },
  ];
}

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

/** Asked first, with nothing preselected, when the PDF shares no date with the upcoming days. */
export function ScopeQuestion({ preview: { gainedDates, kind } }) {
  const { formatDateRange } = useFormats();
  const { setImportScope } = useActions();
  const subject =
    gainedDates.length > 0 ? `This PDF covers ${formatDateRange(gainedDates[0], gainedDates.at(-1))}, and` : 'This PDF';
  return (
    <>
      <EmptyState
        illustration={<PapersIllustration icon="help" />}
        title="New dates, or extra days?"
        message={`${subject} shares no date with your upcoming days.`}
      />
      <CardGroup role="radiogroup">
        {listQuestionOptions(kind).map(({ value, ...rowProps }) => (
          <ListRow key={value} role="radio" aria-checked={false} onPress={() => setImportScope(value)} {...rowProps}>
            <RadioIndicator isSelected={false} />
          </ListRow>
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  statement: { flex: 1 },
});
