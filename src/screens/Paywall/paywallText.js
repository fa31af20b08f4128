import { describeError } from '../../text/errorText';

const NOTICES_BY_FAILURE_CODE = {
  cancelled: { tone: 'primary', title: 'Cancelled', message: 'You haven’t been charged.' },
  refused: {
    tone: 'error',
    title: 'The store refused the payment',
    message: 'You haven’t been charged. Check your payment method, then try again.',
  },
  unavailable: {
    tone: 'warning',
    title: 'The store isn’t available',
    message: 'You haven’t been charged. Try again in a little while.',
  },
  offline: {
    tone: 'warning',
    title: 'Needs a connection',
    message: 'Once you have signal, tap Restore purchases to finish.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'Your purchase isn’t confirmed yet',
    message: 'There’s no need to buy again. Tap Restore purchases in a minute.',
  },
  nothing_to_restore: {
    tone: 'primary',
    title: 'Nothing to restore',
    message: 'Check that this phone is signed in to the store account you subscribed with.',
  },
};

/** Returns the props of the `Notice` for a purchase or restore that ended with `failureCode`. */
export function describePurchaseFailure(failureCode) {
  return NOTICES_BY_FAILURE_CODE[failureCode] ?? { tone: 'error', ...describeError(failureCode) };
}

const SUBSCRIBE_LABELS = {
  sync: 'Subscribe and sync',
  import: 'Subscribe and import',
  advanced: 'Subscribe and continue',
};

export function getSubscribeLabel(reason) {
  return SUBSCRIBE_LABELS[reason] ?? 'Subscribe';
}

/** Says why the Paywall opened. `production` is the one whose action was interrupted, if any. */
export function describeReason({ reason, production, freeSyncText }) {
  if (reason === 'advanced') {
    return 'Advanced reads scans and Day Out of Days, and adds scenes, cast and notes.';
  }
  if (!freeSyncText) {
    return 'Your first production is free, with all its revisions. Subscribe when the next job comes in.';
  }
  const target = production ? `${production.name} too` : 'your next job';
  return `${freeSyncText} Subscribe to sync ${target}.`;
}
