import { useTranslation } from 'react-i18next';
import { FAMILY_NAME_MAX_LENGTH, MEMBER_NAME_MAX_LENGTH, validateFamilyName, validateMemberName } from '../rules/names';

/** Returns the message to show beside the field, or null for a valid name. */
type NameValidator = (name: string, otherNames: readonly string[]) => string | null;

export function useNameValidation(): { getFamilyNameError: NameValidator; getMemberNameError: NameValidator } {
  const { t } = useTranslation('family');
  return {
    getFamilyNameError(name, otherNames) {
      const reason = validateFamilyName(name, otherNames);
      return reason && t(`familyName.${reason}`, { maxLength: FAMILY_NAME_MAX_LENGTH });
    },
    getMemberNameError(name, otherNames) {
      const reason = validateMemberName(name, otherNames);
      return reason && t(`memberName.${reason}`, { maxLength: MEMBER_NAME_MAX_LENGTH });
    },
  };
}
