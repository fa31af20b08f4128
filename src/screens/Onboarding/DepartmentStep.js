import { AppButton } from '../../components/AppButton';
import { DepartmentFields } from '../../components/DepartmentFields';
import { Screen } from '../../components/Screen';
import { useDepartmentForm } from '../../hooks/useDepartmentForm';
import { StepHeading } from './StepHeading';

export function DepartmentStep({ header, onComplete }) {
  const { control, hasDepartment, saveDepartment } = useDepartmentForm();
  return (
    <Screen
      header={header}
      footer={<AppButton label="Continue" isDisabled={!hasDepartment} onPress={() => saveDepartment(onComplete)} />}
    >
      <StepHeading
        title="What’s your department?"
        message="Callslate uses it to find your own call time on every schedule."
      />
      <DepartmentFields control={control} />
    </Screen>
  );
}
