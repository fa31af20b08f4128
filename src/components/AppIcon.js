import { View } from 'react-native';
import { Icon } from 'react-native-paper';

/** A decorative Material Community icon, hidden from screen readers. `color` is a colour value. */
export function AppIcon({ name, size = 20, color }) {
  return (
    <View aria-hidden>
      <Icon source={name} size={size} color={color} />
    </View>
  );
}
