import { RevisionChip } from '../../components/RevisionChip';
import { StatusChip } from '../../components/StatusChip';
import { formatColourName } from '../../text/dayText';

/** "Pink", or the kind of document when it has no colour. A change log entry without a revision is a re-sync. */
export function formatRevisionName(revision) {
  if (!revision) {
    return 'Re-sync';
  }
  return formatColourName(revision) ?? (revision.kind === 'call_sheet' ? 'Call sheet' : 'Schedule');
}

export function RevisionLabel({ revision }) {
  return revision?.colour ? (
    <RevisionChip {...revision} />
  ) : (
    <StatusChip tone="neutral" label={formatRevisionName(revision)} />
  );
}
