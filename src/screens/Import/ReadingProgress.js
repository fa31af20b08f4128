import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RADII, SPACING } from '../../constants/theme';

/** Returns a title, a detail, and the completed `fraction` where it is known. */
function describeProgress(progress) {
  switch (progress?.phase) {
    case 'reading':
      return {
        title: `Reading page ${progress.pageNumber} of ${progress.pageCount}`,
        detail: 'Looking for dates, calls, wrap and unit base.',
        fraction: progress.pageNumber / progress.pageCount,
      };
    case 'uploading':
      return {
        title: 'Sending the PDF',
        detail: 'It’s discarded as soon as it has been read.',
        fraction: progress.fraction,
      };
    case 'extracting':
      return { title: 'Reading with Advanced', detail: 'A long scan can take up to a minute.' };
    default:
      return { title: 'Opening the PDF', detail: 'This only takes a moment.' };
  }
}

export function ReadingProgress({ progress }) {
  const { title, detail, fraction = null } = describeProgress(progress);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" aria-live="polite">
        {title}
      </AppText>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          progress={fraction ?? 0}
          indeterminate={fraction === null}
          style={styles.track}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  track: { height: 6, borderRadius: RADII.pill },
});
