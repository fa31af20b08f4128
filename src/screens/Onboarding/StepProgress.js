import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { ProgressTrack } from '../../components/ProgressTrack';
import { SPACING } from '../../constants/theme';

export function StepProgress({ stepIndex, stepCount }) {
  return (
    <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.progress}>
      {range(stepCount).map((index) => (
        <ProgressTrack key={index} fraction={index <= stepIndex ? 1 : 0} style={styles.segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6, padding: SPACING.lg },
  segment: { flex: 1 },
});
