import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { getShootDays } from '../../domain/shootDays';
import { useRetainedAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useScreenEntity } from '../../hooks/useScreenEntity';
import { formatDayName } from '../../text/dayText';
import { joinDetails } from '../../text/formats';
import { CallCard } from './CallCard';
import { DayFacts } from './DayFacts';
import { SceneList } from './SceneList';
import { SourceCard } from './SourceCard';

function findDay(production, dayId) {
  return production && getShootDays(production).find(({ id }) => id === dayId);
}

export function DayDetailScreen({ navigation, route }) {
  const { productionId, dayId } = route.params;
  const { formatLongDate } = useFormats();
  const production = useRetainedAppState((state) => state.productions[productionId]);
  const day = useScreenEntity((state) => findDay(state.productions[productionId], dayId));
  if (!day) {
    return null;
  }

  const hasLowConfidence = day.lowConfidenceFields.length > 0;
  const header = (
    <ScreenHeader title={production.name}>
      <TextButton label="Edit" onPress={() => navigation.navigate('DayForm', { productionId, dayId })} />
    </ScreenHeader>
  );
  const sourceCard = <SourceCard key="source" productionId={productionId} day={day} />;
  const details = [
    <DayFacts key="facts" production={production} day={day} />,
    <SceneList key="scenes" scenes={day.scenes} />,
  ];
  return (
    <Screen header={header}>
      <View>
        <AppText role="heading" variant="title">
          {formatDayName(day)}
        </AppText>
        <AppText color="secondaryText">{joinDetails(formatLongDate(day.date), day.block)}</AppText>
      </View>
      <CallCard day={day} />
      {hasLowConfidence ? [sourceCard, ...details] : [...details, sourceCard]}
    </Screen>
  );
}
