import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { AppButton } from '../../components/AppButton';
import { ChoiceGridField } from '../../components/ChoiceGridField';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { PRODUCTION_TYPES } from '../../constants/choices';
import { MAX_PRODUCTION_NAME_LENGTH } from '../../constants/limits';
import { useActions, useAppState } from '../../hooks/useApp';
import { useDefaultCalendar } from '../../hooks/useCalendars';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { describeError } from '../../text/errorText';
import { CalendarFields } from './CalendarFields';

const NEW_PRODUCTION = { name: '', type: 'Drama', kitPrepEnabled: true, timeZone: null };

const TYPE_ICONS = {
  Drama: 'drama-masks',
  Commercial: 'bullhorn-outline',
  Feature: 'filmstrip',
  Other: 'dots-horizontal',
};

function validateName(name) {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) {
    return 'Give this production a name.';
  }
  return (
    characterCount <= MAX_PRODUCTION_NAME_LENGTH ||
    `Use ${MAX_PRODUCTION_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`
  );
}

/** The form's `calendar` is null until the user picks another one. */
function getDefaultValues({ name, type, kitPrepEnabled, timeZone }) {
  return { name, type, kitPrepEnabled, timeZone, calendar: null };
}

function getStoredCalendar({ calendarId, calendarTitle, calendarSourceName }) {
  return calendarId ? { id: calendarId, title: calendarTitle, sourceName: calendarSourceName } : null;
}

/**
 * Edits the production `productionId`, or creates one. A new production goes on to Import, or with `isForOpenImport`
 * returns to the import that is already open. The TimeZone screen returns its choice in the `timeZone` param.
 */
export function ProductionFormScreen({ route }) {
  const { productionId, isForOpenImport, timeZone: pickedTimeZone } = route.params ?? {};
  const { createProduction, editProduction, setImportProduction } = useActions();
  const showToast = useToast();
  const production = useAppState((state) => state.productions[productionId]);
  const defaultCalendar = useDefaultCalendar();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: getDefaultValues(production ?? NEW_PRODUCTION),
  });
  const [saveForm, isSaving] = useTask(handleSubmit(production ? saveChanges : saveNewProduction));
  const { discardSheetProps, closeScreen } = useDiscardGuard({ hasUnsavedChanges: formState.isDirty, isSaving });

  useEffect(() => {
    if (pickedTimeZone) {
      setValue('timeZone', pickedTimeZone, { shouldDirty: true });
    }
  }, [pickedTimeZone, setValue]);

  async function saveNewProduction(values) {
    const id = await createProduction({ ...values, calendar: values.calendar ?? defaultCalendar });
    if (isForOpenImport) {
      setImportProduction(id);
      closeScreen();
    } else {
      closeScreen(StackActions.replace('Import', { productionId: id }));
    }
  }

  async function saveChanges(values) {
    const { error } = await editProduction(productionId, values);
    showToast(error ? `Saved. ${describeError(error).title}.` : 'Saved');
    closeScreen();
  }

  const saveLabel = production || isForOpenImport ? 'Save' : 'Save and import';

  return (
    <Screen
      header={<ScreenHeader title={production ? 'Edit production' : 'New production'} />}
      footer={<AppButton label={saveLabel} isLoading={isSaving} onPress={saveForm} />}
    >
      <TextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label="Name"
        placeholder="The production’s title"
        helperText="It starts the title of each calendar event."
        autoFocus={!production}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SectionLabel>Type</SectionLabel>
      <ChoiceGridField control={control} name="type" label="Type" options={PRODUCTION_TYPES} icons={TYPE_ICONS} />
      <SectionLabel>Calendar and reminders</SectionLabel>
      <CalendarFields
        control={control}
        initialCalendar={production ? getStoredCalendar(production) : defaultCalendar}
        hasEvents={Boolean(production?.hasWrittenEvents)}
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
