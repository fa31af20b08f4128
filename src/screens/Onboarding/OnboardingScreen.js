import { Keyboard } from 'react-native';
import { useActions } from '../../hooks/useApp';
import { DepartmentStep } from './DepartmentStep';
import { CalendarStep, NotificationStep } from './PermissionSteps';
import { StepProgress } from './StepProgress';

const STEPS = [DepartmentStep, CalendarStep, NotificationStep];

/** Each step is its own stack entry, so the system's back gesture returns to the previous step. */
export function OnboardingScreen({ navigation, route }) {
  const { updateProfile } = useActions();
  const stepIndex = route.params?.stepIndex ?? 0;
  const Step = STEPS[stepIndex];

  async function completeStep() {
    Keyboard.dismiss();
    if (stepIndex === STEPS.length - 1) {
      await updateProfile({ hasOnboarded: true });
    } else if (navigation.isFocused()) {
      navigation.push('Onboarding', { stepIndex: stepIndex + 1 });
    }
  }

  return <Step header={<StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />} onComplete={completeStep} />;
}
