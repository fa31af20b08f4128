import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';

export function NoCallsCard() {
  return (
    <HeroCard style={styles.card}>
      <AppText variant="overline" color="onHeroSecondary">
        Your next call
      </AppText>
      <AppText variant="title" color="onHero">
        Nothing coming up
      </AppText>
      <AppText color="onHeroSecondary">Import your next schedule and its first call shows here.</AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
