import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useLayout } from '../../hooks/useLayout';
import { useNameList } from '../../hooks/useNameList';
import { getChapterRoleName, listAssignedReaders } from '../../rules/casting';
import type { RolePart } from '../../types/casting';
import type { Participant } from '../../types/records';
import { AppText } from '../ui/AppText';
import { AvatarStack } from '../ui/Avatar';
import { InlineIcon } from '../ui/InlineIcon';
import { MemberChip } from '../ui/MemberChip';
import { Touchable } from '../ui/Touchable';

const MAX_CHIP_COUNTS = { singlePane: 2, twoPane: 4 };
const MAX_STACK_COUNT = 5;

function RoleReaders({ readers, isStacked }: { readers: Participant[]; isStacked: boolean }): ReactElement {
  const { t } = useTranslation('casting');
  if (readers.length === 0) {
    return (
      <View style={[styles.readers, styles.placeholder]}>
        <InlineIcon name="add" size={18} color={colors.accent} />
        <AppText variant="label" color={colors.accent}>
          {t('roles.choose')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.readers}>
      {isStacked ? (
        <AvatarStack members={readers} maxCount={MAX_STACK_COUNT} />
      ) : (
        readers.map((reader) => <MemberChip key={reader.id} member={reader} />)
      )}
    </View>
  );
}

interface RoleRowProps {
  part: RolePart;
  editor: CastEditor;
  onPress: () => void;
}

export function RoleRow({ part: { role, lineCount }, editor: { input, setup }, onPress }: RoleRowProps): ReactElement {
  const { t } = useTranslation('casting');
  const { isLargeText, isTwoPane } = useLayout();
  const { formatNames } = useNameList();
  const roleName = getChapterRoleName(input.script, role);
  const readers = listAssignedReaders(input.readers, setup.cast[role.id]);
  const isEveryone = setup.cast[role.id] === 'everyone';
  const readerNames = isEveryone ? t('roles.everyone') : formatNames(readers) || t('roles.unassigned');
  const isStacked = isEveryone || readers.length > MAX_CHIP_COUNTS[isTwoPane ? 'twoPane' : 'singlePane'];

  function describePart(): string {
    const lines = t('lines', { count: lineCount });
    if (isEveryone) return t('roles.together', { lines });
    if (isStacked) return t('roles.sharedBy', { names: readerNames });
    return t(readers.length > 1 ? 'roles.shared' : 'roles.solo', { about: role.about, lines });
  }

  return (
    <Touchable
      feedback="highlight"
      aria-label={t('roles.accessibleLabel', { role: roleName, readers: readerNames })}
      accessibilityHint={describePart()}
      allowRepeat
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.text, isLargeText && styles.fullWidth]}>
        <AppText variant="heading">{roleName}</AppText>
        <AppText variant="caption">{describePart()}</AppText>
      </View>
      <RoleReaders readers={readers} isStacked={isStacked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { flexBasis: '100%' },
  readers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  placeholder: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
