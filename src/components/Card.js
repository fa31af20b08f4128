import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { RADII } from '../constants/theme';

export function Card({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }, style]} {...viewProps}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, style, children }) {
  return <Card style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow, style]}>{children}</Card>;
}

/** The navy card. Its text takes the `onHero` and `onHeroSecondary` colours. */
export function HeroCard({ style, children }) {
  const { colors } = useTheme();
  return <View style={[styles.hero, { backgroundColor: colors.hero }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  hero: { padding: 18, borderRadius: RADII.hero },
});
