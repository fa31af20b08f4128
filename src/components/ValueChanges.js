import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { preventLineBreaks } from '../text/formats';
import { AppText } from './AppText';

/** "Wrap ~~18:30~~ → **17:30** (1 h earlier)". Every part is optional. */
function ValueChange({ label, oldText, newText, detail }) {
  const hasValues = Boolean(oldText ?? newText);
  return (
    <AppText variant="caption" color="secondaryText" style={oldText || detail ? styles.ownLine : styles.inline}>
      {label && `${label} `}
      {oldText && (
        <AppText variant="caption" color="secondaryText" style={styles.oldValue}>
          {oldText}
        </AppText>
      )}
      {oldText && ' → '}
      {hasValues && <AppText variant="captionStrong">{newText ?? 'none'}</AppText>}
      {hasValues && detail ? ` ${preventLineBreaks(`(${detail})`)}` : detail}
    </AppText>
  );
}

/** Each change takes a line. Values that replace nothing are short, so they share one. */
export function ValueChanges({ changes }) {
  return (
    <View style={styles.changes}>
      {changes.map((change, index) => (
        <ValueChange key={index} {...change} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  ownLine: { width: '100%' },
  inline: { maxWidth: '100%' },
  oldValue: { textDecorationLine: 'line-through' },
});
