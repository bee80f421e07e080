import {
  completeActivityInputSchema,
  describeRefinement,
  hasActivityStarted,
  type Activity,
  type ActivityFields,
} from '@sivitas/contract';
import { z } from 'zod';
import type { Poster } from './PosterField';

export type ActivityFormValues = ActivityFields & { poster: Poster | null };

/** Refuses a newly chosen start in the past, which would close registration permanently. */
export function createFormSchema(
  initialStartAt: string,
): z.ZodType<ActivityFormValues, ActivityFormValues> {
  return completeActivityInputSchema
    .safeExtend({ poster: z.custom<Poster>().nullable() })
    .refine(
      values => values.startAt === initialStartAt || !hasActivityStarted(values, new Date()),
      describeRefinement('in_the_past', 'startAt'),
    );
}

export function toFormValues(activity: Activity | undefined): ActivityFormValues {
  return {
    title: activity?.title ?? '',
    description: activity?.description ?? '',
    category: activity?.category ?? 'event',
    place: activity?.place ?? '',
    startAt: activity?.startAt ?? '',
    endAt: activity?.endAt ?? '',
    capacity: activity?.capacity ?? null,
    certificatesEnabled: activity?.certificatesEnabled ?? false,
    poster: activity?.posterUrl ? { uri: activity.posterUrl } : null,
  };
}
