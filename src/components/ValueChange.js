import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** "Wrap ~~18:30~~ → **17:30** · 1 h earlier". Every part is optional. */
export function ValueChange({ label, oldText, newText, detail }) {
  const hasValues = Boolean(oldText ?? newText);
  return (
    <AppText variant="caption" color="secondaryText">
      {label && `${label} `}
      {oldText && (
        <AppText variant="caption" color="secondaryText" style={styles.oldValue}>
          {oldText}
        </AppText>
      )}
      {oldText && ' → '}
      {hasValues && <AppText variant="captionStrong">{newText ?? 'none'}</AppText>}
      {hasValues && detail && ' · '}
      {detail}
    </AppText>
  );
}

const styles = StyleSheet.create({ oldValue: { textDecorationLine: 'line-through' } });
