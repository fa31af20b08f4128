import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppButton } from '../../components/AppButton';
import { CardGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { canWriteEvents } from '../../domain/entitlement';
import { getShootDays } from '../../domain/shootDays';
import { getLocalDate } from '../../domain/time';
import { useActions, useAppStore } from '../../hooks/useApp';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePaywall } from '../../hooks/usePaywall';
import { useSyncReport } from '../../hooks/useSyncReport';
import { useTask } from '../../hooks/useTask';
import { formatDayName } from '../../text/dayText';
import { createFormValues, createNewDay, DAY_NUMBER_RULES, getChangedValues, MAX_TEXT_LENGTHS } from './dayFormValues';
import { PickerField } from './PickerField';

/** Edits the day `dayId`, or adds one. With `isImport` it works on the open import instead of the stored production. */
export function DayFormScreen({ navigation, route }) {
  const { productionId, dayId, isImport } = route.params;
  const store = useAppStore();
  const actions = useActions();
  const openPaywall = usePaywall();
  const reportSync = useSyncReport();
  const [day] = useState(() => {
    const { importSession, productions, now, deviceTimeZone } = store.getState();
    const days = isImport ? importSession.preview.days : getShootDays(productions[productionId]);
    return dayId ? days.find(({ id }) => id === dayId) : createNewDay(days, getLocalDate(now, deviceTimeZone));
  });
  const { control, formState, handleSubmit } = useForm({ defaultValues: createFormValues(day) });
  const [submitForm, isSaving] = useTask(handleSubmit(saveDay));
  const [runDeletion, isDeleting] = useTask(deleteDay);
  const { discardSheetProps, closeScreen } = useDiscardGuard({
    hasUnsavedChanges: formState.isDirty,
    isSaving: isSaving || isDeleting,
  });

  async function saveDay(formValues) {
    const values = getChangedValues(formValues, dayId ? day : {});
    const state = store.getState();
    if (isImport) {
      await (dayId ? actions.editImportDay(dayId, values) : actions.addImportDay(values));
    } else if (!canWriteEvents(state, state.productions[productionId])) {
      openPaywall({ reason: 'sync', productionId }, submitForm);
      return;
    } else if (Object.keys(values).length > 0) {
      reportSync(await (dayId ? actions.editDay(productionId, dayId, values) : actions.addDay(productionId, values)));
    }
    closeScreen();
  }

  async function deleteDay() {
    if (isImport) {
      await actions.setImportDaysDeleted([dayId], true);
    } else {
      reportSync(await actions.setDaysDeleted(productionId, [dayId], true));
    }
    // A stored day's detail screen closes with it.
    closeScreen(StackActions.pop(isImport ? 1 : 2));
  }

  const header = (
    <ScreenHeader title={dayId ? `Edit ${formatDayName(day)}` : 'Add a day'} isModal>
      {dayId && (
        <TextButton
          color="error"
          label="Delete"
          accessibilityLabel="Delete this day"
          isDisabled={isSaving}
          onPress={runDeletion}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        <AppButton
          label={dayId ? 'Save' : 'Add day'}
          isLoading={isSaving}
          isDisabled={isDeleting}
          onPress={submitForm}
        />
      }
    >
      <CardGroup>
        <PickerField control={control} name="date" icon="calendar-blank-outline" day={day} />
        <PickerField
          control={control}
          name="myCall"
          icon="account-clock-outline"
          day={day}
          emptyText="Same as unit call"
        />
        <PickerField control={control} name="unitCall" icon="bullhorn-outline" day={day} emptyText="Not set" />
        <PickerField control={control} name="wrap" icon="flag-checkered" day={day} emptyText="Not set" />
      </CardGroup>
      <TextField
        control={control}
        name="dayNumber"
        label="Day number"
        placeholder="As on the schedule"
        inputMode="numeric"
        rules={DAY_NUMBER_RULES}
      />
      <TextField
        control={control}
        name="unitBase"
        label="Unit base"
        placeholder="Name or address"
        maxLength={MAX_TEXT_LENGTHS.unitBase}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Kit, parking, anything to remember"
        maxLength={MAX_TEXT_LENGTHS.notes}
        multiline
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
