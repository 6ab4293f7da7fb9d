import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectPreferences, updatePreferences } from '../store/preferencesSlice';

const PERMISSION_KEY = ['pushPermission'];

/**
 * Returns "granted", "denied" or "undetermined", or undefined until it is known. It is read again
 * on every return to the foreground, because it can be changed in the phone's Settings.
 */
export function usePushPermission() {
  const { pushService } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushService.permissionState(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useIsPushPromptVisible() {
  const { isPushPromptDismissed } = useSelector(selectPreferences);
  return usePushPermission() === 'undetermined' && !isPushPromptDismissed;
}

export function useDismissPushPrompt() {
  const dispatch = useDispatch();
  return () => dispatch(updatePreferences({ isPushPromptDismissed: true }));
}

/** Opens the system's permission dialog. After a grant, `usePushRegistration` stores the token. */
export function useRequestPushPermission() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const dismissPrompt = useDismissPushPrompt();
  return useMutation({
    mutationFn: () => pushService.register(),
    onSettled() {
      // Android allows a second request after a denial, so the permission stays "undetermined".
      dismissPrompt();
      return queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    },
  });
}
