import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of the provider's records. Its built-in storage evicts them under load. */
export function createMemoryAdapter(): Adapter {
  const payloadById = new Map<string, AdapterPayload>();
  const idByUid = new Map<string | undefined, string>();
  return {
    async upsert(id, payload) {
      payloadById.set(id, payload);
      idByUid.set(payload.uid, id);
    },
    async consume(id) {
      payloadById.set(id, { ...payloadById.get(id), consumed: Math.floor(Date.now() / 1000) });
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloadById) {
        if (payload.grantId === grantId) payloadById.delete(id);
      }
    },
    find: async id => payloadById.get(id),
    findByUid: async uid => payloadById.get(idByUid.get(uid) ?? ''),
    // The device flow, which has user codes, is disabled.
    findByUserCode: async () => undefined,
    destroy: async id => void payloadById.delete(id),
  };
}
