import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII } from '../constants/theme';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** An icon-only button. `label` is what a screen reader announces. */
export function IconAction({ icon, label, color = 'text', size = 24, isLoading = false, onPress, style }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isLoading}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={20} />
      ) : (
        <AppIcon name={icon} size={size} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
