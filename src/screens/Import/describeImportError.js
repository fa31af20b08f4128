import { describeError } from '../../text/errorText';

const ADVANCED_ONLY_CODES = ['no_text_layer', 'needs_advanced'];
const RETRYABLE_CODES = ['offline', 'timeout', 'server_busy', 'server_error', 'subscription_required'];

/** Returns the notice's tone and the next steps for an error, best step first. */
function getNextSteps({ error, mode, productionId }, { readFile, addDaysManually, chooseFile }) {
  const createReadStep = (label, readMode) => ({
    label,
    isDisabled: !productionId,
    onPress: () => readFile({ mode: readMode, isReread: true }),
  });
  const chooseStep = { label: 'Choose another PDF', onPress: chooseFile };
  const manualStep = { label: 'Add days by hand', isDisabled: !productionId, onPress: addDaysManually };
  const advancedStep = createReadStep('Try Advanced', 'advanced');
  const basicStep = createReadStep('Read with Basic', 'basic');

  if (error.code === 'already_imported') {
    const otherModeStep =
      mode === 'advanced'
        ? createReadStep('Read again with Basic', 'basic')
        : createReadStep('Read again with Advanced', 'advanced');
    return {
      tone: 'primary',
      steps: error.canReadAgain ? [createReadStep('Read again', mode)] : [chooseStep, otherModeStep],
    };
  }
  if (ADVANCED_ONLY_CODES.includes(error.code)) {
    return { tone: 'warning', steps: [advancedStep, manualStep] };
  }
  if (error.code === 'no_days_found') {
    return { tone: 'warning', steps: mode === 'advanced' ? [manualStep] : [manualStep, advancedStep] };
  }
  if (error.code === 'allowance_used') {
    return { tone: 'warning', steps: [basicStep] };
  }
  if (RETRYABLE_CODES.includes(error.code)) {
    return { tone: 'error', steps: [createReadStep('Try again', 'advanced'), basicStep] };
  }
  return { tone: 'error', steps: [chooseStep] };
}

function getDetailedMessage({ code, canReadAgain, resetDate, maxPageCount }, formats) {
  const { message } = describeError(code);
  if (code === 'already_imported' && canReadAgain) {
    return 'Last time it was read in another mode, or for another department or role.';
  }
  if (code === 'allowance_used') {
    return `They reset on ${formats.formatDate(resetDate)}. ${message}`;
  }
  return code === 'scan_too_long'
    ? `Advanced reads up to ${maxPageCount} scanned pages like these. ${message}`
    : message;
}

/** Returns the `notice` props and the screen's `primaryAction` for the error of an import `session`. */
export function describeImportError(session, formats, handlers) {
  const { tone, steps } = getNextSteps(session, handlers);
  const [primaryAction, ...actions] = steps;
  const { title } = describeError(session.error.code);
  return { primaryAction, notice: { tone, title, message: getDetailedMessage(session.error, formats), actions } };
}
