/**
 * Imports the next file of the picker stand-in with the default scope, keeping the stored value in each conflict.
 * Resolves to `{ error, preview }`; `preview` is null for a refused file.
 */
export async function importWithDefaults(store, productionId, mode = 'basic') {
  const { actions } = store.getState();
  const getSession = () => store.getState().importSession;

  await actions.startImport(productionId);
  await actions.pickImportFile();
  if (getSession().error || !(await actions.readImportFile({ mode }))) {
    const { error } = getSession();
    await actions.discardImport();
    return { error, preview: null };
  }

  actions.setImportScope(getSession().preview.importScope);
  const conflicts = getSession().preview.dayChanges.flatMap((dayChange) => dayChange.conflicts);
  conflicts.filter(({ choice }) => choice === null).forEach(({ id }) => actions.resolveConflict(id, 'keep'));

  const { preview } = getSession();
  const { error: code } = await actions.confirmImport();
  return { error: code && { code }, preview };
}
