import { useTranslation } from 'react-i18next';
import type { Member } from '../types/records';

/** Returns a formatter that marks an archived member's name with "(former)". */
export function useMemberLabel(): (member: Pick<Member, 'name' | 'archived'>) => string {
  const { t } = useTranslation();
  return ({ name, archived }) => (archived ? t('formerMember', { name }) : name);
}
