import {
  activitySchema,
  enrollmentSchema,
  meetingSchema,
  roleSchema,
  type AuditEntry,
} from '@sivitas/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { joinDetails, type Formatter } from '@shared/formatter';
import type { audit } from '@shared/i18n/locales';

type AuditTexts = (typeof audit)['en'];
type ValueKey = keyof AuditTexts['values'];

/** Returns undefined for a value that the field cannot hold. */
type FormatValue = (value: unknown, t: TFunction, formatter: Formatter) => string | undefined;

interface FieldFormat {
  labelKey: keyof AuditTexts['fields'];
  /** Defaults to the value as text. */
  formatValue?: FormatValue;
  /** What null stands for. Defaults to `blank`. */
  nullKey?: ValueKey;
}

interface FieldChange {
  field: string;
  label: string;
  from: string;
  to: string;
}

function createBooleanFormat(trueKey: ValueKey, falseKey: ValueKey): FormatValue {
  return (value, t) => t(`audit.values.${value ? trueKey : falseKey}`);
}

const formatYesOrNo = createBooleanFormat('yes', 'no');
const formatActiveState = createBooleanFormat('active', 'inactive');
const formatNumber: FormatValue = (value, _t, formatter) => formatter.formatNumber(Number(value));
const formatPercentage: FormatValue = (value, _t, formatter) =>
  `${formatter.formatNumber(Number(value))}%`;
const formatDate: FormatValue = (value, _t, formatter) =>
  formatter.formatDate(String(value), 'medium');
const formatTimestamp: FormatValue = (value, _t, formatter) =>
  formatter.formatDateTime(String(value), 'medium');
const formatNames: FormatValue = value => z.array(z.string()).safeParse(value).data?.join('; ');

const formatRole: FormatValue = (value, t) => {
  const role = roleSchema.safeParse(value).data;
  return role && t(`common.roles.${role}`);
};

const formatCategory: FormatValue = (value, t) => {
  const category = activitySchema.shape.category.safeParse(value).data;
  return category && t(`activities.categories.${category}`);
};

/** Activities and enrollments both have a `status`. */
const formatStatus: FormatValue = (value, t) => {
  const activityStatus = activitySchema.shape.status.safeParse(value).data;
  if (activityStatus) return t(`activities.statuses.${activityStatus}`);
  const enrollmentStatus = enrollmentSchema.shape.status.safeParse(value).data;
  return enrollmentStatus && t(`audit.values.${enrollmentStatus}`);
};

const formatMeetings: FormatValue = (value, _t, { formatWeekday, formatTimeRange }) => {
  const meetings = z.array(meetingSchema).safeParse(value).data;
  return meetings
    ?.map(({ weekday, start, end, room }) =>
      joinDetails(
        `${formatWeekday(weekday, 'weekdayAbbreviation')} ${formatTimeRange(start, end)}`,
        room,
      ),
    )
    .join('; ');
};

/** In display order. Ids are absent, because an entry holds the name beside each id. */
const formatByField: Record<string, FieldFormat> = {
  fullName: { labelKey: 'name' },
  name: { labelKey: 'name' },
  code: { labelKey: 'code' },
  title: { labelKey: 'title' },
  active: { labelKey: 'status', formatValue: formatActiveState },
  isActive: { labelKey: 'status', formatValue: formatActiveState },
  status: { labelKey: 'status', formatValue: formatStatus },
  memberNumber: { labelKey: 'memberNumber' },
  email: { labelKey: 'email' },
  role: { labelKey: 'role', formatValue: formatRole },
  unit: { labelKey: 'unit' },
  canOrganize: { labelKey: 'organizer', formatValue: formatYesOrNo },
  hasSsoSubject: {
    labelKey: 'campusAccount',
    formatValue: createBooleanFormat('linked', 'unlinked'),
  },
  startDate: { labelKey: 'start', formatValue: formatDate },
  endDate: { labelKey: 'end', formatValue: formatDate },
  startAt: { labelKey: 'start', formatValue: formatTimestamp },
  endAt: { labelKey: 'end', formatValue: formatTimestamp },
  courseTitle: { labelKey: 'course' },
  credits: { labelKey: 'credits' },
  termName: { labelKey: 'term' },
  lecturerName: { labelKey: 'lecturer' },
  capacity: { labelKey: 'capacity', formatValue: formatNumber, nullKey: 'unlimited' },
  meetings: { labelKey: 'meetings', formatValue: formatMeetings },
  gradesPublished: { labelKey: 'gradesPublished', formatValue: formatYesOrNo },
  category: { labelKey: 'category', formatValue: formatCategory },
  place: { labelKey: 'place' },
  certificatesEnabled: { labelKey: 'certificates', formatValue: formatYesOrNo },
  coOrganizers: { labelKey: 'coOrganizers', formatValue: formatNames },
  description: { labelKey: 'description' },
  score: { labelKey: 'score', formatValue: formatNumber },
  weightPct: { labelKey: 'weight', formatValue: formatPercentage },
};

export function describeFieldChanges(
  t: TFunction,
  formatter: Formatter,
  changes: AuditEntry['changes'],
): FieldChange[] {
  function describeValue(
    { formatValue = String, nullKey = 'blank' }: FieldFormat,
    value: unknown,
  ): string {
    if (value === null || value === undefined) return t(`audit.values.${nullKey}`);
    return formatValue(value, t, formatter) || t('audit.values.blank');
  }

  return Object.entries(formatByField).flatMap(([field, format]) => {
    const change = changes[field];
    if (!change) return [];
    return {
      field,
      label: t(`audit.fields.${format.labelKey}`),
      from: describeValue(format, change.from),
      to: describeValue(format, change.to),
    };
  });
}

export function describeAction(
  t: TFunction,
  { action, entityType, actorName }: AuditEntry,
): string {
  return t(`audit.actions.${action}`, {
    entityType: t(`audit.entityTypes.${entityType}`),
    actorName: actorName ?? t('audit.operator'),
  });
}
