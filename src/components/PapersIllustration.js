import { StyleSheet, View } from 'react-native';
import { PAPER_COLOURS, ON_PAPER_COLOURS, RADII } from '../constants/theme';
import { IconTile } from './IconTile';

const PAGES = [
  { colour: 'white', left: 12, top: 16, rotate: '-10deg' },
  { colour: 'blue', left: 68, top: 2, rotate: '-1deg' },
  { colour: 'pink', left: 126, top: 16, rotate: '9deg' },
];
const LINE_WIDTHS = ['100%', '84%', '66%', '92%', '38%'];

/** White, blue and pink schedule pages, fanned out behind an icon. */
export function PapersIllustration({ icon = 'calendar-check' }) {
  return (
    <View aria-hidden style={styles.canvas}>
      {PAGES.map(({ colour, left, top, rotate }) => (
        <View
          key={colour}
          style={[styles.page, { left, top, backgroundColor: PAPER_COLOURS[colour], transform: [{ rotate }] }]}
        >
          <View style={styles.heading} />
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
      <View style={styles.badge}>
        <IconTile icon={icon} tone="accent" size={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 266, height: 186, alignSelf: 'center' },
  page: {
    position: 'absolute',
    width: 118,
    height: 154,
    gap: 11,
    paddingHorizontal: 14,
    paddingTop: 17,
    borderWidth: 1,
    borderColor: ON_PAPER_COLOURS.line,
    borderRadius: RADII.tile,
  },
  heading: { width: 48, height: 7, borderRadius: RADII.pill, backgroundColor: ON_PAPER_COLOURS.heading },
  line: { height: 7, borderRadius: RADII.pill, backgroundColor: ON_PAPER_COLOURS.line },
  badge: { position: 'absolute', right: 0, bottom: 0 },
});
