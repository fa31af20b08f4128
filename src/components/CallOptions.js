import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import { useActions, useAppState } from '../hooks/useApp';
import { useFormats } from '../hooks/useFormats';
import { useTask } from '../hooks/useTask';
import { useToast } from '../hooks/useToast';
import { AppText } from './AppText';
import { ChoiceCard } from './ChoiceCard';
import { TextButton } from './TextButton';

/** The crew rows that could be the user's. One tap takes a row's call; its role can then become a match term. */
export function CallOptions({ day, onChoose }) {
  const { formatTime } = useFormats();
  const { updateProfile } = useActions();
  const matchTerms = useAppState((state) => state.profile.matchTerms);
  const showToast = useToast();
  // A day offers no options once it has a chosen call, so the choice keeps the list on screen.
  const [choice, setChoice] = useState(null);
  const options = choice?.options ?? day.callOptions;
  const chosenRole = choice?.option.role;

  const [chooseOption] = useTask(async (option) => {
    await onChoose(option);
    setChoice({ option, options });
  });
  const [saveMatchTerm] = useTask(async () => {
    await updateProfile({ matchTerms: [...matchTerms, chosenRole] });
    showToast(`Callslate will look for “${chosenRole}” from now on`);
  });

  if (options.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong">Which one is you?</AppText>
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <ChoiceCard
            key={`${option.role} ${option.time}`}
            aria-label={`${option.role}, ${formatTime(option.time)}`}
            isSelected={option === choice?.option}
            onPress={() => chooseOption(option)}
            style={styles.option}
          >
            <AppText variant="caption" style={styles.role}>
              {option.role}
            </AppText>
            <AppText variant="captionStrong">{formatTime(option.time)}</AppText>
          </ChoiceCard>
        ))}
      </View>
      {chosenRole && !matchTerms.includes(chosenRole) && (
        <TextButton icon="bookmark-outline" label={`Always look for “${chosenRole}”`} onPress={saveMatchTerm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', marginTop: SPACING.sm },
  options: { alignSelf: 'stretch', gap: SPACING.xs, marginTop: SPACING.sm },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
  role: { flex: 1 },
});
