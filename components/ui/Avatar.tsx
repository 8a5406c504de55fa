import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AVATAR_IDS } from '../../constants/emblems';
import { colors, getMemberColor, radii, spacing } from '../../constants/theme';
import type { MemberInput } from '../../types/records';
import { AppText } from './AppText';
import { Emblem } from './Emblem';

export type MemberAppearance = Pick<MemberInput, 'color' | 'avatar'>;

interface AvatarProps {
  member: MemberAppearance;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the member's name must be beside it or in the control's accessible name. */
export function Avatar({ member, size = 40, style }: AvatarProps): ReactElement {
  // A family imported from a later release may name an emblem that this one lacks.
  const emblemId = AVATAR_IDS.find((id) => id === member.avatar) ?? AVATAR_IDS[0];
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor: getMemberColor(member.color) }, style]}>
      <Emblem id={emblemId} size={Math.round(size * 0.62)} color={colors.onAccent} />
    </View>
  );
}

interface AvatarStackProps {
  members: readonly MemberAppearance[];
  size?: number;
  maxCount?: number;
  isOnNight?: boolean;
}

/** Overlapping avatars, followed by the number of members past `maxCount`. */
export function AvatarStack({ members, size = 32, maxCount = 4, isOnNight }: AvatarStackProps): ReactElement {
  const borderColor = isOnNight ? colors.night : colors.card;
  return (
    <View style={styles.stack} aria-hidden>
      {members.slice(0, maxCount).map((member, index) => (
        <Avatar
          key={index}
          member={member}
          size={size}
          style={{ borderWidth: 2, borderColor, marginLeft: index === 0 ? 0 : -size / 5 }}
        />
      ))}
      {members.length > maxCount && (
        <AppText
          variant="label"
          maxScale={1.3}
          color={isOnNight ? colors.nightText : colors.secondaryText}
          style={styles.overflowCount}
        >
          +{members.length - maxCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  stack: { flexDirection: 'row', alignItems: 'center' },
  overflowCount: { marginLeft: spacing.xs },
});
