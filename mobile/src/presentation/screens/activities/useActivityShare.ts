import type { ActivityDetail } from '@sivitas/contract';
import { useFormatter } from '@hooks/useFormatter';
import { useServices } from '@hooks/useServices';
import { useToast } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { describeDates, describeTimes } from './descriptions';

/** Returns a function that opens the system share sheet with the details and link of `activity`. */
export function useActivityShare(activity: ActivityDetail): () => void {
  const { links } = useServices().device;
  const formatter = useFormatter();
  const { showFailure } = useToast();
  return () => {
    const schedule = joinDetails(
      describeDates(formatter, activity),
      describeTimes(formatter, activity),
    );
    const lines = [activity.title, schedule, activity.place, activity.shareUrl];
    links.shareText(lines.join('\n')).catch(showFailure);
  };
}
