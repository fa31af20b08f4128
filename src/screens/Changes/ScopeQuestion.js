import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { RadioIndicator } from '../../components/ChoiceCard';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PapersIllustration } from '../../components/PapersIllustration';
import { SPACING } from '../../constants/theme';
import { useActions } from '../../hooks/useApp';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormats } from '../../hooks/useFormats';

const QUESTION = 'New dates, or extra days?';

/** An extra call sheet joins the current block, so that each night's does not start a new one. */
function listOptions(documentKind) {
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

/** Asked first, with nothing preselected, when the PDF shares no date with the upcoming days. */
export function ScopeQuestion({ preview: { gainedDates, kind } }) {
  const { formatDateRange } = useFormats();
  const { setImportScope } = useActions();
  const isCompact = useCompactLayout();
  const subject =
    gainedDates.length > 0 ? `This PDF covers ${formatDateRange(gainedDates[0], gainedDates.at(-1))}, and` : 'This PDF';
  const message = `${subject} shares no date with your upcoming days.`;
  return (
    <>
      {isCompact ? (
        <View style={styles.question}>
          <AppText role="heading" variant="headline">
            {QUESTION}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
      ) : (
        <EmptyState illustration={<PapersIllustration icon="help" />} title={QUESTION} message={message} />
      )}
      <CardGroup role="radiogroup">
        {listOptions(kind).map(({ value, ...rowProps }) => (
          <ListRow key={value} role="radio" aria-checked={false} onPress={() => setImportScope(value)} {...rowProps}>
            <RadioIndicator isSelected={false} />
          </ListRow>
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACING.xs } });
