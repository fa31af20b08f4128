import { delay, isEqual } from 'es-toolkit';
import { AppError } from '../../domain/AppError';
import { getAdvancedAccess } from '../../domain/entitlement';
import { parsePage } from '../../extraction';
import { refreshEntitlement } from '../entitlementActions';
import { readTextLayer } from './readFile';
import { getSession, throwIfAborted } from './session';

/**
 * Resolves to `{ serverResponse, pages }`: the server's result (null when it found no day), and the parsed pages for
 * Basic, with the recognised words in place of each scanned page.
 */
export async function readAdvanced(context, operation, settings) {
  const serverResponse = await getServerResponse(context, operation, settings);
  const textPages = await readTextLayer(context, operation);

  const pagesByNumber = new Map(textPages.map((page, index) => [index + 1, page]));
  for (const scanPage of serverResponse?.scanPages ?? []) {
    pagesByNumber.set(scanPage.pageNumber, parsePage(scanPage));
    // Yields to the UI between pages.
    await delay(0);
    throwIfAborted(operation.signal);
  }
  return { serverResponse, pages: [...pagesByNumber.values()] };
}

/** Going back from the preview and reading the same file again must not use up a second extraction. */
async function getServerResponse(context, operation, settings) {
  const { serverResult } = getSession(context);
  if (isEqual(serverResult?.settings, settings)) return serverResult.response;

  await checkAdvancedAccess(context);
  throwIfAborted(operation.signal);
  // The server would return part of a damaged file, and count that against the allowance.
  await readTextLayer(context, operation);
  const response = await uploadFile(context, operation, settings);
  throwIfAborted(operation.signal);
  operation.updateIfActive({ serverResult: { settings, response } });
  return response;
}

/** Refuses before the PDF leaves the device. A refusal from the cache is first checked with the server. */
async function checkAdvancedAccess(context) {
  if (!(await context.services.network.isOnline())) throw new AppError('offline', 'The device has no connection');
  const getAccess = () => getAdvancedAccess({ ...context.getState(), isOnline: true });
  if (getAccess().status !== 'available') await refreshEntitlement(context);

  const { status, resetDate } = getAccess();
  if (status === 'locked') throw new AppError('subscription_required', 'mode=advanced needs a subscription');
  if (status === 'used_up') throw new AppError('allowance_used', `No allowance until ${resetDate}`, { resetDate });
}

async function uploadFile(context, { signal, updateIfActive }, settings) {
  const { api, documents } = context.services;
  const onUploadProgress = (fraction) =>
    updateIfActive({ progress: fraction < 1 ? { phase: 'uploading', fraction } : { phase: 'extracting' } });

  onUploadProgress(0);
  try {
    const { installId } = context.getState().profile;
    const filePart = documents.getUploadPart(getSession(context).file);
    return await api.extractSchedule({ installId, filePart, ...settings, signal, onUploadProgress });
  } catch (error) {
    if (error.code === 'no_days_found') return null;
    throw error;
  } finally {
    // Only the server knows whether an aborted or failed request was counted. The import does not wait for it.
    refreshEntitlement(context);
  }
}
