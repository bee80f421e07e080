import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** One id for the component's lifetime, so that retrying a create request cannot duplicate it. */
export function useClientId(): string {
  const [clientId] = useState(() => createUuid());
  return clientId;
}
