import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AVATAR_IDS } from '../../constants/emblems';
import { colors, getMemberColor, MEMBER_COLOR_IDS, memberColors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { ReadingLevel } from '../../types/casting';
import type { MemberInput } from '../../types/records';
import { Emblem } from '../ui/Emblem';
import { Icon } from '../ui/Icon';
import { ChoicePill } from '../ui/Pill';
import { TextField } from '../ui/TextField';
import { OptionGroup, RoundOption } from './OptionGroup';

const READING_LEVELS: ReadingLevel[] = ['nonReader', 'beginner', 'confident', 'adult'];

interface MemberFieldsProps {
  member: MemberInput;
  nameLabel?: string;
  nameError: string | null;
  nameInputRef?: Ref<TextInput>;
  /** Shows the colors and the avatars in one row each. */
  isCompact?: boolean;
  onChange: (member: MemberInput) => void;
  onSubmit: () => void;
}

export function MemberFields({
  member,
  nameLabel,
  nameError,
  nameInputRef,
  isCompact,
  onChange,
  onSubmit,
}: MemberFieldsProps): ReactElement {
  const { t } = useTranslation('family');
  const { isLargeText } = useLayout();
  const colorId = MEMBER_COLOR_IDS.find((id) => id === member.color);
  const avatarId = AVATAR_IDS.find((id) => id === member.avatar);

  return (
    <>
      <TextField
        ref={nameInputRef}
        label={nameLabel ?? t('memberName.label')}
        placeholder={t('memberName.placeholder')}
        value={member.name}
        error={nameError}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(name) => onChange({ ...member, name })}
        onSubmitEditing={onSubmit}
      />
      <OptionGroup label={t('level')} hint={t(`levelHints.${member.level}`)} gap={spacing.sm}>
        {READING_LEVELS.map((level) => (
          <ChoicePill
            key={level}
            label={t(`levels.${level}`)}
            isSelected={level === member.level}
            onPress={() => onChange({ ...member, level })}
            style={[styles.level, !isLargeText && styles.halfWidth]}
          />
        ))}
      </OptionGroup>
      <OptionGroup label={t('color')} hint={colorId ? t(`colors.${colorId}`) : ''} isSingleRow={isCompact}>
        {MEMBER_COLOR_IDS.map((color) => (
          <RoundOption
            key={color}
            label={t(`colors.${color}`)}
            isSelected={color === colorId}
            backgroundColor={memberColors[color]}
            onSelect={() => onChange({ ...member, color })}
          >
            {color === colorId && <Icon name="checkmark" color={colors.onAccent} />}
          </RoundOption>
        ))}
      </OptionGroup>
      <OptionGroup label={t('avatar')} hint={avatarId ? t(`avatars.${avatarId}`) : ''} isSingleRow={isCompact}>
        {AVATAR_IDS.map((avatar) => (
          <RoundOption
            key={avatar}
            label={t(`avatars.${avatar}`)}
            isSelected={avatar === avatarId}
            backgroundColor={avatar === avatarId ? getMemberColor(member.color) : colors.track}
            onSelect={() => onChange({ ...member, avatar })}
          >
            <Emblem id={avatar} size={26} color={avatar === avatarId ? colors.onAccent : colors.secondaryText} />
          </RoundOption>
        ))}
      </OptionGroup>
    </>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, minWidth: '35%', paddingHorizontal: spacing.sm },
  halfWidth: { flexBasis: '40%' },
});
