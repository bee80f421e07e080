import type { Session } from '@sivitas/contract';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useIsRestoring } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createQueryClient, shouldPersistQuery } from '@hooks/api/queryClient';
import { useMemberSync } from '@hooks/auth/useMemberSync';
import { SessionContext } from '@hooks/auth/useSession';
import { usePendingWriteSync } from '@hooks/pendingWrites/usePendingWriteSync';
import { useReadReceiptSync } from '@hooks/readReceipts/useReadReceiptSync';
import { FormatterContext } from '@hooks/useFormatter';
import { useLanguage } from '@hooks/useLanguage';
import { useServices } from '@hooks/useServices';
import { createFormatter } from '@shared/formatter';
import { createQueryPersister } from '@store/queryPersister';

function BackgroundSync(): ReactNode {
  useMemberSync();
  usePendingWriteSync();
  useReadReceiptSync();
  return null;
}

/** Waits for the stored cache, so that the first frame has content and not a skeleton. */
function CacheGate({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Everything that belongs to one session. Key it by the token, so that no cache outlives it. */
export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const language = useLanguage();
  const { timezone } = session.institution;
  const formatter = useMemo(() => createFormatter(t, language, timezone), [t, language, timezone]);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createQueryPersister(store, session.token),
    buster: session.member.id,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  }));

  return (
    <SessionContext value={session}>
      <FormatterContext value={formatter}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <CacheGate>
            <BackgroundSync />
            {children}
          </CacheGate>
        </PersistQueryClientProvider>
      </FormatterContext>
    </SessionContext>
  );
}
