import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { formatCount } from '../../text/formats';

function SceneRow({ scene: { number, description, castNumbers, pages } }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.number}>
        {number}
      </AppText>
      <View style={styles.text}>
        {Boolean(description) && <AppText variant="caption">{description}</AppText>}
        {castNumbers.length > 0 && (
          <AppText variant="caption" color="secondaryText">{`Cast ${castNumbers.join(', ')}`}</AppText>
        )}
      </View>
      {Boolean(pages) && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >{`${pages} pg`}</AppText>
      )}
    </View>
  );
}

export function SceneList({ scenes }) {
  if (scenes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{formatCount(scenes.length, 'scene')}</SectionLabel>
      <CardGroup>
        {scenes.map((scene, index) => (
          <SceneRow key={index} scene={scene} />
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  number: { minWidth: 36 },
  text: { flex: 1, gap: 2 },
});
