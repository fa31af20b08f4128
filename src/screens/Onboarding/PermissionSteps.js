import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { CalendarAccessNotice } from '../../components/CalendarAccessNotice';
import { CardGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { usePermission } from '../../hooks/usePermission';
import { useTask } from '../../hooks/useTask';
import { CalendarIllustration, NotificationIllustration } from './Illustrations';
import { StepHeading } from './StepHeading';

/** Explains a permission before the system asks for it. After a refusal it shows `deniedNotice` and lets the user on. */
function PermissionStep({ permissionName, header, heading, deniedNotice, skipLabel, onComplete, children }) {
  const { isGranted, canAskAgain, requestPermission } = usePermission(permissionName);
  const [hasRequested, setHasRequested] = useState(false);
  const isDenied = !isGranted && (hasRequested || !canAskAgain);

  const [continueOnboarding] = useTask(async () => {
    if (isDenied || isGranted || (await requestPermission()).isGranted) {
      await onComplete();
    } else {
      setHasRequested(true);
    }
  });

  return (
    <Screen
      header={header}
      footer={<AppButton label={isDenied ? skipLabel : 'Continue'} onPress={continueOnboarding} />}
    >
      <StepHeading {...heading} />
      {isDenied && deniedNotice}
      {children}
    </Screen>
  );
}

export function CalendarStep(stepProps) {
  return (
    <PermissionStep
      permissionName="calendar"
      heading={{
        title: 'Calls in your calendar',
        message: 'Callslate needs calendar access to add your shoot days and keep them right.',
      }}
      deniedNotice={<CalendarAccessNotice />}
      skipLabel="Continue without calendar"
      {...stepProps}
    >
      <CalendarIllustration />
      <CardGroup>
        <ListRow icon="sync" title="Revisions update your days" description="No duplicates and no retyping" />
        <ListRow
          icon="shield-check-outline"
          title="Your other events are left alone"
          description="Callslate changes only the ones it added"
        />
      </CardGroup>
    </PermissionStep>
  );
}

export function NotificationStep(stepProps) {
  const { allowAction } = usePermission('notifications');
  return (
    <PermissionStep
      permissionName="notifications"
      heading={{
        title: 'Never miss kit prep',
        message: 'Allow notifications for a reminder. Callslate sends nothing else.',
      }}
      deniedNotice={
        <Notice
          icon="bell-off-outline"
          title="Notifications are off"
          message="Kit prep reminders will be calendar events only."
          actions={[allowAction]}
        />
      }
      skipLabel="Continue without them"
      {...stepProps}
    >
      <NotificationIllustration />
      <CardGroup>
        <ListRow
          icon="briefcase-outline"
          title="Five days before each block"
          description="Time to book, test and pack"
        />
        <ListRow
          icon="calendar-weekend-outline"
          title="Never on a weekend"
          description="It moves to the Friday before"
        />
      </CardGroup>
    </PermissionStep>
  );
}
