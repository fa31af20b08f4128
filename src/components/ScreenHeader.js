import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** The bar above a screen: Back (or Close when `isModal`), a title, and `children` as trailing actions. */
export function ScreenHeader({ title, isModal = false, onClose, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconAction
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onClose ?? navigation.goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1, marginLeft: SPACING.xs, marginRight: SPACING.lg },
});
