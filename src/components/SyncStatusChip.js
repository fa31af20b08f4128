import { StatusChip } from './StatusChip';

const CHIP_PROPS_BY_STATUS = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'neutral' },
  synced: { label: 'Synced', icon: 'check', tone: 'success' },
  needs_resync: { label: 'Needs re-sync', icon: 'sync-alert', tone: 'warning' },
};

/** The sync status of `production`. With `hasCalendarName`, "Synced" reads "Synced to Shoots". */
export function SyncStatusChip({ production, hasCalendarName = false }) {
  const { status, calendarTitle } = production;
  const { label, ...chipProps } = CHIP_PROPS_BY_STATUS[status];
  const isCalendarNamed = hasCalendarName && status === 'synced' && Boolean(calendarTitle);
  return <StatusChip label={isCalendarNamed ? `${label} to ${calendarTitle}` : label} {...chipProps} />;
}
