import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '@store/selectors';
import type { AppStore, RootState } from '@store/store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
