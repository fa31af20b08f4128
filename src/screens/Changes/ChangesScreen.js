import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { CardSegment } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { useImportPreview } from '../../hooks/useImportPreview';
import { buildChangeRows } from './buildChangeRows';
import { ChangesSummary } from './ChangesSummary';
import { ConflictCard } from './ConflictCard';
import { DayChangeRow } from './DayChangeRow';
import { getConfirmLabel } from './previewText';
import { ScopeControl } from './ScopeControl';
import { ScopeQuestion } from './ScopeQuestion';
import { ShiftedRunRow } from './ShiftedRunRow';

export function ChangesScreen() {
  const { preview, confirmPreview, isConfirming, cancelImport, openDayForm, discardSheetProps } = useImportPreview();
  const [expandedRunIds, setExpandedRunIds] = useState([]);

  function renderRow({ item: { dayChange, run, sectionLabel, isFirst, isLast } }) {
    const editDay = () => openDayForm(dayChange.dayId);
    if (dayChange?.conflicts.length > 0) {
      return <ConflictCard dayChange={dayChange} preview={preview} onEdit={editDay} style={styles.card} />;
    }
    return (
      <>
        {sectionLabel && <SectionLabel style={styles.sectionLabel}>{sectionLabel}</SectionLabel>}
        <CardSegment isFirst={isFirst} isLast={isLast} style={isFirst && styles.card}>
          {run ? (
            <ShiftedRunRow
              run={run}
              isExpanded={expandedRunIds.includes(run.id)}
              onToggle={() => setExpandedRunIds(xor(expandedRunIds, [run.id]))}
            />
          ) : (
            <DayChangeRow dayChange={dayChange} onEdit={editDay} />
          )}
        </CardSegment>
      </>
    );
  }

  const header = (
    <ScreenHeader title="Changes" isModal onClose={cancelImport}>
      <ColourPicker preview={preview} />
    </ScreenHeader>
  );
  const footer = (
    <View style={styles.footer}>
      <TextButton label="Cancel" isDisabled={isConfirming} onPress={cancelImport} style={styles.cancel} />
      <AppButton
        label={isConfirming ? 'Syncing…' : getConfirmLabel(preview)}
        isLoading={isConfirming}
        isDisabled={!preview.canConfirm}
        onPress={confirmPreview}
        style={styles.confirm}
      />
    </View>
  );
  const rows = preview.isScopeQuestionOpen ? [] : buildChangeRows(preview, expandedRunIds);
  const scopeControl = <ScopeControl preview={preview} />;
  const list = rows.length > 0 && { data: rows, renderItem: renderRow, ListFooterComponent: scopeControl };
  return (
    <Screen header={header} footer={footer} list={list}>
      {preview.isScopeQuestionOpen ? (
        <ScopeQuestion preview={preview} />
      ) : (
        <>
          <ChangesSummary preview={preview} onAddDay={openDayForm} />
          {!list && scopeControl}
        </>
      )}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  sectionLabel: { marginTop: 20 },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  cancel: { marginHorizontal: 0, paddingHorizontal: SPACING.lg },
  confirm: { flex: 1, paddingHorizontal: SPACING.sm },
});
