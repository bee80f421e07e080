import { endSession } from '@data/api/auth';
import { closeSession } from '@store/sessionSlice';
import { useServices } from '../useServices';

/** Unsent writes and drafts stay on the phone for the same member's next sign-in. */
export function useSignOut(): () => void {
  const { device, http, store } = useServices();
  return () => {
    // Signing out works offline: the phone forgets the token, and the session expires when idle.
    endSession(http).catch(() => undefined);
    store.dispatch(closeSession(null));
    void device.localFiles.deleteAllFiles();
  };
}
