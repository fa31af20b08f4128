import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getKitPreps } from '../../domain/kitPrep';
import { getLocalTime } from '../../domain/time';
import { useAppState, useServices } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useTask } from '../../hooks/useTask';

export function DayFacts({ production, day }) {
  const { device } = useServices();
  const { formatDate, formatTime } = useFormats();
  const now = useAppState((state) => state.now);
  const reminderHour = useAppState((state) => state.profile.reminderHour);
  const kitPrep = getKitPreps(production, { reminderHour, now }).find(({ dayIds }) => dayIds.includes(day.id));
  const [openDirections] = useTask(() => device.openDirections(day.unitBase));

  function describeKitPrep({ date, fireAt, firstShootDate, hasPassed }) {
    const time = formatTime(getLocalTime(new Date(fireAt), production.timeZone));
    return `${formatDate(date)}${hasPassed ? '' : ` at ${time}`}, for ${formatDate(firstShootDate)}`;
  }

  return (
    <CardGroup>
      <ListRow
        icon="map-marker-outline"
        title="Unit base"
        description={day.unitBase ?? 'Not known yet'}
        action={day.unitBase && { label: 'Directions', onPress: openDirections }}
      />
      {Boolean(day.notes) && <ListRow icon="text" title="Notes" description={day.notes} />}
      {day.castNumbers.length > 0 && day.scenes.length === 0 && (
        <ListRow icon="account-multiple-outline" title="Cast" description={day.castNumbers.join(', ')} />
      )}
      {kitPrep && (
        <ListRow
          icon="briefcase-outline"
          title={kitPrep.hasPassed ? 'Kit prep date passed' : 'Kit prep'}
          description={describeKitPrep(kitPrep)}
        />
      )}
    </CardGroup>
  );
}
