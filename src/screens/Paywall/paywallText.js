/** The props of the `Notice` for each `failureCode` of `usePurchase`. */
export const NOTICES_BY_FAILURE_CODE = {
  cancelled: { tone: 'primary', title: 'Cancelled', message: 'You haven’t been charged.' },
  refused: {
    tone: 'error',
    title: 'The store refused the payment',
    message: 'You haven’t been charged. Check your payment method.',
  },
  unavailable: {
    tone: 'warning',
    title: 'The store isn’t available',
    message: 'You haven’t been charged. Try again in a little while.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'Couldn’t confirm your subscription',
    message: 'If you’ve paid, there’s no need to pay again. Check again when you have signal.',
  },
  nothing_to_restore: {
    tone: 'primary',
    title: 'Nothing to restore',
    message: 'Check that this phone is signed in to the store account you subscribed with.',
  },
};

export const PLAN_TEXTS = {
  annual: { title: 'Annual', period: 'year' },
  monthly: { title: 'Monthly', period: 'month' },
};

export function describeCharge({ plan, priceText }) {
  return `${priceText} a ${PLAN_TEXTS[plan].period} until you cancel`;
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
    return 'Your first production is free, with all its revisions. Subscribe for the next job.';
  }
  const target = production ? `${production.name} too` : 'your next job';
  return `${freeSyncText} Subscribe to sync ${target}.`;
}
