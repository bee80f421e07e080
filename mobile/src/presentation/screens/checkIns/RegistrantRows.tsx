import type { Registrant, WaitlistEntry } from '@sivitas/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCheckedInAt, type CheckInWrite } from '@core/checkIns';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Icon, MemberRow, Touchable } from '@presentation/components';
import { brandColors, createThemedStyles, radius } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import type { CheckInToggle } from './useCheckInToggle';

interface CheckInRowProps {
  registrant: Registrant;
  write: CheckInWrite | undefined;
  onToggle: CheckInToggle;
}

function CheckMark({
  isChecked,
  isPending,
}: {
  isChecked: boolean;
  isPending: boolean;
}): ReactNode {
  const styles = useStyles();
  if (!isChecked) return <View style={[styles.mark, styles.unchecked]} />;
  return (
    <View style={[styles.mark, isPending ? styles.pending : styles.checked]}>
      <Icon name={isPending ? 'clock-check-outline' : 'check'} color={brandColors.onHero} />
    </View>
  );
}

/** Memoized, so that a tap re-renders one row. */
export const CheckInRow = memo(function CheckInRow({
  registrant,
  write,
  onToggle,
}: CheckInRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { member } = registrant;
  const checkedInAt = getCheckedInAt(registrant, write);
  const isPending = write?.refusalCode === null;
  const timeText = checkedInAt && t('checkIns.registrants.inAt', { time: formatTime(checkedInAt) });

  return (
    <Touchable
      role="checkbox"
      aria-checked={checkedInAt !== null}
      onPress={() => onToggle(registrant, write)}
    >
      <MemberRow
        member={member}
        // A badge would change the row's height, and move the next name from under the thumb.
        subtitle={joinDetails(
          member.memberNumber,
          isPending ? t('common.offline.pending') : timeText,
        )}
        trailing={<CheckMark isChecked={checkedInAt !== null} isPending={isPending} />}
      />
    </Touchable>
  );
});

export function WaitlistRow({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const label = t('checkIns.registrants.position', { position: entry.waitlistPosition });
  return <MemberRow member={entry.member} trailing={<Badge hue="amber" label={label} />} />;
}

const useStyles = createThemedStyles(({ hues }) => ({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unchecked: { borderWidth: 2, borderColor: hues.gray.solid },
  checked: { backgroundColor: hues.green.strong },
  pending: { backgroundColor: hues.amber.strong },
}));
