import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { getShootDays } from '../../domain/shootDays';
import { useActions, useAppState } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { joinDetails } from '../../text/formats';

/** Chooses the production for a PDF that was opened from another app. */
export function ProductionChoice({ productionId }) {
  const navigation = useNavigation();
  const { formatDateRange } = useFormats();
  const { setImportProduction } = useActions();
  const productions = useAppState((state) => state.productions);
  const [isOpen, setIsOpen] = useState(false);

  const options = orderBy(Object.values(productions), ['createdAt'], ['desc']).map((production) => {
    const days = getShootDays(production);
    const dateRange = days.length > 0 ? formatDateRange(days[0].date, days.at(-1).date) : 'No days yet';
    return {
      value: production.id,
      icon: 'movie-open-outline',
      title: production.name,
      description: joinDetails(production.type, dateRange),
    };
  });
  const selectedOption = options.find((option) => option.value === productionId);
  const actionLabel = selectedOption ? 'Change' : 'Choose';

  function openProductionForm() {
    setIsOpen(false);
    navigation.navigate('ProductionForm', { isForOpenImport: true });
  }

  const newProductionRow = <ListRow icon="plus" title="New production" onPress={openProductionForm} />;
  return (
    <>
      <SectionLabel>Which production is it for?</SectionLabel>
      <Card>
        {options.length === 0 ? (
          newProductionRow
        ) : (
          <ListRow
            icon="movie-open-outline"
            tone={selectedOption ? 'primary' : 'warning'}
            title={selectedOption?.title ?? 'No production chosen'}
            description={selectedOption?.description ?? 'Pick one, or start a new one.'}
            action={{
              label: actionLabel,
              accessibilityLabel: `${actionLabel} production`,
              onPress: () => setIsOpen(true),
            }}
          />
        )}
      </Card>
      <OptionSheet
        isVisible={isOpen}
        title="Which production?"
        options={options}
        selectedValue={productionId}
        onSelect={setImportProduction}
        onDismiss={() => setIsOpen(false)}
      >
        {newProductionRow}
      </OptionSheet>
    </>
  );
}
