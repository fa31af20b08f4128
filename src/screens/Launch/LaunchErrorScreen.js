import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { PapersIllustration } from '../../components/PapersIllustration';
import { Screen } from '../../components/Screen';
import { describeError } from '../../text/errorText';

/** Replaces the whole app after a failure. Without `errorCode` it describes an unexpected error. */
export function LaunchErrorScreen({ errorCode, onRetry }) {
  const icon = errorCode === 'storage_newer_version' ? 'cellphone-arrow-down' : 'alert-outline';
  return (
    <Screen footer={<AppButton label="Retry" icon="refresh" onPress={onRetry} />}>
      <EmptyState illustration={<PapersIllustration icon={icon} />} {...describeError(errorCode)} />
    </Screen>
  );
}
