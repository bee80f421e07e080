import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberedSession } from '@core/attendance';
import { useFormatter } from '@hooks/useFormatter';
import { DateTile, ListRow, type ListRowProps } from '@presentation/components';
import type { Hue } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';

interface SessionRowProps extends Pick<ListRowProps, 'trailing' | 'onPress' | 'children'> {
  session: NumberedSession;
  hue: Hue;
  /** Follows the weekday in the subtitle. */
  detail?: string;
}

export function SessionRow({ session, hue, detail, ...props }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <ListRow
      leading={<DateTile date={session.date} hue={hue} />}
      title={t('attendance.meeting', { number: session.number })}
      subtitle={joinDetails(formatDate(session.date, 'weekday'), detail)}
      {...props}
    />
  );
}
