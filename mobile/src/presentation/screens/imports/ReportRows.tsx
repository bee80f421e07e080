import type { ImportChange, ImportIssue, ImportValue } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortMeetings } from '@core/courses';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Column, Icon, ListRow, Row, Text } from '@presentation/components';
import { createThemedStyles, radius, spacing, useTheme, type Hue } from '@presentation/theme';
import { joinDetails, type Formatter } from '@shared/formatter';

const MAX_INLINE_CHANGE_LENGTH = 14;

function formatValue(t: TFunction, formatter: Formatter, value: ImportValue): string {
  if (typeof value === 'number') return formatter.formatNumber(value);
  if (typeof value === 'boolean') return t(value ? 'imports.values.yes' : 'imports.values.no');
  if (!Array.isArray(value)) return value ?? '';
  const meetings = sortMeetings(value).map(({ weekday, start, end, room }) => {
    const day = formatter.formatWeekday(weekday, 'weekdayAbbreviation');
    return joinDetails(`${day} ${formatter.formatTimeRange(start, end)}`, room);
  });
  return meetings.join('\n');
}

function FieldChange({ column, ...values }: ImportChange['fields'][number]): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const formatter = useFormatter();
  const from = formatValue(t, formatter, values.from) || t('imports.values.blank');
  const to = formatValue(t, formatter, values.to) || t('imports.values.blank');
  const isStacked = from.length + to.length > MAX_INLINE_CHANGE_LENGTH;
  const Layout = isStacked ? Column : Row;
  return (
    <Layout accessible role="group" aria-label={t('imports.change', { column, from, to })} gap="xs">
      <Text variant="label" style={!isStacked && styles.inlineLabel}>
        {column}
      </Text>
      <Text variant="secondary">{from}</Text>
      <Row gap="xs" fill={!isStacked}>
        <Icon name="arrow-right" size={14} />
        <Text fill variant="labelStrong" color={colors.primary}>
          {to}
        </Text>
      </Row>
    </Layout>
  );
}

export function ChangeRow({ row, name, identifier, fields }: ImportChange): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow title={name} subtitle={joinDetails(identifier, t('imports.row', { row }))}>
      {fields.length > 0 && (
        <Column gap="sm" padding="md" style={styles.fields}>
          {fields.map(field => (
            <FieldChange key={field.column} {...field} />
          ))}
        </Column>
      )}
    </ListRow>
  );
}

export function IssueRow({ issue, hue }: { issue: ImportIssue; hue: Hue }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { code, row, column, limit = 0, ...values } = issue;
  return (
    <Column accessible gap="xs" paddingX="lg" paddingY="md">
      <Row gap="sm">
        <Badge hue={hue} label={row ? t('imports.row', { row }) : t('imports.wholeFile')} />
        <Text fill variant="bodyStrong">
          {column}
        </Text>
      </Row>
      <Text>{t(`imports.issues.${code}`, { ...values, limit: formatNumber(limit) })}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { marginTop: spacing.sm, borderRadius: radius.tile, backgroundColor: colors.background },
  inlineLabel: { width: '36%' },
}));
