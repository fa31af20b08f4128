import { create, useStore } from 'zustand';

import { createSampleFile, listCurrentSamples } from '../browser/sampleFiles';

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const NETWORK_LABELS = { online: 'Online', offline: 'Airplane mode' };
const BILLING_LABELS = { succeed: 'Succeed', cancel: 'Cancelled', refuse: 'Refused', unavailable: 'Store unavailable' };

/** Outlives the panel, which unmounts in a narrow window. */
const useBillingOutcome = create(() => 'succeed');

function SelectRow({ label, labelsByValue, value, onChange }) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value)}>
        {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function PermissionRow({ label, standIn, device }) {
  const permissionStatus = useStore(standIn.stateStore, (state) => state.permissionStatus);

  /** A user changes a permission in Settings, and then returns to the app. */
  function changePermission(nextStatus) {
    standIn.setPermission(nextStatus);
    device.enterForeground();
  }

  return (
    <SelectRow label={label} labelsByValue={PERMISSION_LABELS} value={permissionStatus} onChange={changePermission} />
  );
}

function IncomingPdfRow({ clock, documents }) {
  const samples = listCurrentSamples(clock);
  const fileNamesById = Object.fromEntries(samples.map(({ id, fileName }) => [id, fileName]));

  async function sendSample(sampleId) {
    documents.sendIncomingPdf(await createSampleFile(samples.find(({ id }) => id === sampleId)));
  }

  return (
    <SelectRow
      label="Open in Callslate"
      labelsByValue={{ '': 'Send a sample…', ...fileNamesById }}
      value=""
      onChange={sendSample}
    />
  );
}

export function PhoneSection({ services }) {
  const { billing, calendar, clock, device, documents, network, notifications } = services;
  const { isOnline } = useStore(network.stateStore);
  const billingOutcome = useBillingOutcome();

  function changeBillingOutcome(outcome) {
    billing.setOutcome(outcome);
    useBillingOutcome.setState(outcome);
  }

  return (
    <div className="card">
      <PermissionRow label="Calendar permission" standIn={calendar} device={device} />
      <PermissionRow label="Notification permission" standIn={notifications} device={device} />
      <SelectRow
        label="Network"
        labelsByValue={NETWORK_LABELS}
        value={isOnline ? 'online' : 'offline'}
        onChange={(networkStatus) => network.setOnline(networkStatus === 'online')}
      />
      <SelectRow
        label="Purchases"
        labelsByValue={BILLING_LABELS}
        value={billingOutcome}
        onChange={changeBillingOutcome}
      />
      <IncomingPdfRow clock={clock} documents={documents} />
    </div>
  );
}
