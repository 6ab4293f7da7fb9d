import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { requestAccountDeletion } from '../services/api/account';
import { requestPasswordReset } from '../services/api/auth';

export function useSignIn() {
  const { session } = useServices();
  return useMutation({ mutationFn: (credentials) => session.signIn(credentials) });
}

export function useSignOut() {
  const { session } = useServices();
  return () => session.signOut();
}

export function useRequestPasswordReset() {
  const { httpClient } = useServices();
  return useMutation({ mutationFn: (email) => requestPasswordReset(httpClient, email) });
}

export function useRequestDeletion() {
  const { apiClient, session } = useServices();
  return useMutation({
    mutationFn: () => requestAccountDeletion(apiClient),
    onSuccess: () => session.signOut('deletionRequested'),
  });
}
