import type { MemberSummary } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getInitials } from '@core/names';
import { getTextHue, radius, useTheme } from '@presentation/theme';
import { Text } from '../display/Text';

interface AvatarProps {
  member: Pick<MemberSummary, 'fullName' | 'photoUrl' | 'active'>;
  size?: number;
}

/** The initials stay under the photo, so they show while it loads and when it cannot. */
export function Avatar({ member, size = 40 }: AvatarProps): ReactNode {
  const { container, text } = useTheme().hues[member.active ? getTextHue(member.fullName) : 'gray'];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: container }]}
    >
      <Text
        variant="bodyStrong"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(member.fullName)}
      </Text>
      {member.photoUrl ? (
        <Image
          key={member.photoUrl}
          source={{ uri: member.photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
