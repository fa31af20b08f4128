import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DepartmentFields } from '../../components/DepartmentFields';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDepartmentForm } from '../../hooks/useDepartmentForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function DepartmentScreen() {
  const { control, isDirty, isSaving, saveDepartment } = useDepartmentForm();
  const { discardSheetProps, closeScreen } = useDiscardGuard({ hasUnsavedChanges: isDirty, isSaving });

  return (
    <Screen
      header={<ScreenHeader title="Department" />}
      footer={<AppButton label="Save" isLoading={isSaving} onPress={() => saveDepartment(closeScreen)} />}
    >
      <AppText color="secondaryText">
        Used to find your call from the next import on. The days you already have don’t change.
      </AppText>
      <DepartmentFields control={control} />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
