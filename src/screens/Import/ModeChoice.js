import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceCard, RadioIndicator } from '../../components/ChoiceCard';
import { IconTile } from '../../components/IconTile';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusChip } from '../../components/StatusChip';
import { SPACING } from '../../constants/theme';
import { getAdvancedAccess } from '../../domain/entitlement';
import { useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';

const ADVANCED_DESCRIPTION = 'Adds scenes, cast and notes. Reads scans and Day Out of Days.';

function ModeCard({ icon, title, chip, description, isSelected, isDisabled, onPress }) {
  return (
    <ChoiceCard isSelected={isSelected} isDisabled={isDisabled} onPress={onPress}>
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
      <View style={styles.text}>
        <ChipRow>
          <AppText variant="bodyStrong" color={isDisabled ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          {chip && <StatusChip tone={isSelected ? 'accent' : 'primary'} {...chip} />}
        </ChipRow>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
      {!isDisabled && <RadioIndicator isSelected={isSelected} />}
    </ChoiceCard>
  );
}

export function ModeChoice({ mode, onSelect, onUnlock }) {
  const { formatDate } = useFormats();
  const { status, remainingCount, limit, resetDate } = useAppState(useShallow(getAdvancedAccess));
  const chipByStatus = {
    available: { label: `${remainingCount} of ${limit} left` },
    locked: { label: 'Pro', icon: 'lock-outline' },
    offline: { label: 'Needs a connection', tone: 'warning' },
    used_up: { label: `0 of ${limit} left`, tone: 'warning' },
  };
  return (
    <>
      <SectionLabel>How should we read it?</SectionLabel>
      <View role="radiogroup" style={styles.options}>
        <ModeCard
          icon="cellphone-lock"
          title="Basic"
          description="On this phone, even offline. Dates, calls, wrap and unit base."
          isSelected={mode === 'basic'}
          onPress={() => onSelect('basic')}
        />
        <ModeCard
          icon={status === 'offline' ? 'cloud-off-outline' : 'cloud-outline'}
          title="Advanced"
          chip={chipByStatus[status]}
          description={
            status === 'used_up' ? `Resets on ${formatDate(resetDate)}. Basic has no limit.` : ADVANCED_DESCRIPTION
          }
          isSelected={mode === 'advanced'}
          isDisabled={status === 'offline' || status === 'used_up'}
          onPress={status === 'locked' ? onUnlock : () => onSelect('advanced')}
        />
      </View>
      <AppText variant="small" color="secondaryText">
        Advanced sends only the PDF, your department and your match terms to our server, which discards them at once.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
