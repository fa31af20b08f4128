import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

/** Shows `children`, which a screen reader announces as the single sentence `label`. With `onPress` it is a control. */
export function SummaryControl({ label, onPress, style, contentStyle, children, ...controlProps }) {
  const content = (
    <View aria-hidden style={contentStyle}>
      {children}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <View style={[styles.control, style]}>
      {content}
      <Touchable aria-label={label} onPress={onPress} style={styles.touchable} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { overflow: 'hidden' },
  touchable: { position: 'absolute', inset: 0 },
});
