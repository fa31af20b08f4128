import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { REVISION_COLOURS } from '../constants/choices';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { useActions } from '../hooks/useApp';
import { formatColourName } from '../text/dayText';
import { AppIcon } from './AppIcon';
import { OptionSheet } from './OptionSheet';
import { RevisionChip } from './RevisionChip';
import { StatusChip } from './StatusChip';
import { SummaryControl } from './SummaryControl';

const COLOUR_OPTIONS = [
  ...REVISION_COLOURS.map((colour) => ({
    value: colour,
    'aria-label': formatColourName({ colour }),
    leading: <RevisionChip colour={colour} />,
  })),
  { value: null, title: 'No colour' },
];

/** The colour of the import in `preview`, after the colour that it follows. A tap changes it. */
export function ColourPicker({ preview }) {
  const { colors } = useTheme();
  const { setImportColour } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  const { colour, colourName, previousColour, previousColourName } = preview;
  return (
    <>
      <SummaryControl
        label={colour ? `Revision colour: ${formatColourName(preview)}` : 'Set colour'}
        onPress={() => setIsOpen(true)}
        contentStyle={styles.picker}
      >
        {colour && previousColour && (
          <>
            <RevisionChip colour={previousColour} colourName={previousColourName} />
            <AppIcon name="arrow-right" size={16} color={colors.text} />
          </>
        )}
        {colour ? (
          <RevisionChip colour={colour} colourName={colourName} />
        ) : (
          <StatusChip tone="neutral" label="Set colour" />
        )}
      </SummaryControl>
      <OptionSheet
        isVisible={isOpen}
        title="Revision colour"
        options={COLOUR_OPTIONS}
        selectedValue={colour}
        onSelect={setImportColour}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
