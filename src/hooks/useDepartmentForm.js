import { uniqBy } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { useActions, useAppState } from './useApp';
import { useTask } from './useTask';

function parseMatchTerms(text) {
  const terms = text.split(',').map((term) => term.trim());
  return uniqBy(terms.filter(Boolean), (term) => term.toLowerCase());
}

/** Form state for `DepartmentFields`. `saveDepartment(onSaved)` validates, stores the profile, then calls `onSaved`. */
export function useDepartmentForm() {
  const { updateProfile } = useActions();
  const profile = useAppState((state) => state.profile);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { department: profile.department, matchTermsText: profile.matchTerms.join(', ') },
  });
  const hasDepartment = Boolean(useWatch({ control, name: 'department' }));

  const [saveDepartment, isSaving] = useTask((onSaved) =>
    handleSubmit(async ({ department, matchTermsText }) => {
      await updateProfile({ department, matchTerms: parseMatchTerms(matchTermsText) });
      onSaved();
    })(),
  );

  return { control, hasDepartment, isDirty: formState.isDirty, isSaving, saveDepartment };
}
