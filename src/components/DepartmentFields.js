import { DEPARTMENTS } from '../constants/choices';
import { ChoiceGridField } from './ChoiceGridField';
import { TextField } from './TextField';

const MAX_MATCH_TERMS_LENGTH = 200;
const MATCH_TERMS_RULES = {
  maxLength: { value: MAX_MATCH_TERMS_LENGTH, message: `Keep this to ${MAX_MATCH_TERMS_LENGTH} characters or fewer.` },
};

const DEPARTMENT_ICONS = {
  Camera: 'video-vintage',
  Grip: 'dolly',
  Electric: 'spotlight-beam',
  Sound: 'microphone-outline',
  Art: 'palette-outline',
  Costume: 'hanger',
  'Make-up': 'lipstick',
  Locations: 'map-marker-outline',
  Production: 'clipboard-text-outline',
  Other: 'dots-horizontal',
};

/** The fields of `useDepartmentForm`. */
export function DepartmentFields({ control }) {
  return (
    <>
      <ChoiceGridField
        control={control}
        name="department"
        rules={{ required: true }}
        label="Department"
        options={DEPARTMENTS}
        icons={DEPARTMENT_ICONS}
      />
      <TextField
        control={control}
        name="matchTermsText"
        rules={MATCH_TERMS_RULES}
        label="Also look for (optional)"
        placeholder="For example: 2nd AC, DIT"
        helperText="Your role as call sheets print it. Separate with commas."
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
