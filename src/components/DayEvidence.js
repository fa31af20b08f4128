import { union, uniqBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import { useAppState } from '../hooks/useApp';
import { explainEvidence } from '../text/evidenceText';
import { AppText } from './AppText';

/** The flagged fields, and the call when other rows could be the user's. */
function listUncertainFields(day) {
  return union(day.callOptions.length > 0 ? ['myCall'] : [], day.lowConfidenceFields);
}

/** For each of `fields`, why `day` has its value, and the PDF's own words. */
export function DayEvidence({ day, fields = listUncertainFields(day) }) {
  const { colors } = useTheme();
  const department = useAppState((state) => state.profile.department);
  const explanations = fields.map((field) => ({ field, text: explainEvidence(day, field, department) }));
  return uniqBy(explanations, ({ text }) => text).map(({ field, text }) => (
    <View key={field} style={styles.explanation}>
      <AppText variant="caption" color={day.lowConfidenceFields.includes(field) ? 'warning' : 'secondaryText'}>
        {text}
      </AppText>
      {Boolean(day.evidence[field].sourceText) && (
        <AppText variant="small" color="secondaryText" style={[styles.quote, { borderLeftColor: colors.divider }]}>
          {day.evidence[field].sourceText}
        </AppText>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.xs, marginTop: SPACING.sm },
  quote: { paddingLeft: SPACING.sm, borderLeftWidth: 2 },
});
