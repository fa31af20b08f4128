import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { RadioIndicator } from '../../components/ChoiceCard';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/theme';
import { getLocalTime } from '../../domain/time';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { searchTimeZones } from './timeZones';

/** Picks a production's time zone, and returns it to the production form. */
export function TimeZoneScreen({ navigation, route }) {
  const { timeZone } = route.params;
  const { formatTime } = useFormats();
  const now = useAppState((state) => state.now);
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const { control } = useForm({ defaultValues: { query: '' } });
  const options = searchTimeZones(useWatch({ control, name: 'query' }), [timeZone, deviceTimeZone]);

  function renderOption({ item: { id, title, description }, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
        <ListRow
          role="radio"
          aria-checked={id === timeZone}
          title={title}
          description={id === deviceTimeZone ? 'This phone’s time zone' : description}
          onPress={() => navigation.popTo('ProductionForm', { timeZone: id }, { merge: true })}
        >
          <AppText variant="caption" color="secondaryText">
            {formatTime(getLocalTime(now, id))}
          </AppText>
          <RadioIndicator isSelected={id === timeZone} />
        </ListRow>
      </CardSegment>
    );
  }

  const emptyState = (
    <EmptyState icon="earth-off" title="No match" message="Try the country, or the nearest big city." />
  );
  return (
    <Screen
      header={<ScreenHeader title="Time zone" />}
      list={{ data: options, renderItem: renderOption, ListEmptyComponent: emptyState, windowSize: 3 }}
    >
      <TextField
        control={control}
        name="query"
        label="Where is it shooting?"
        placeholder="City or country"
        helperText="The schedule’s times are local to this place."
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: SPACING.lg } });
