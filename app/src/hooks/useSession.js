import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { requestAccountDeletion } from '../services/api/account';
import { requestPasswordReset } from '../services/api/auth';
import { endSession } from '../store/sessionSlice';
import { isRejection } from '../utils/errors';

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
  const { apiClient, session, store } = useServices();
  const hasUnknownOutcome = useRef(false);
  return useMutation({
    mutationFn: () => requestAccountDeletion(apiClient),
    onSuccess: () => session.signOut('deletionRequested'),
    onError(error) {
      // An accepted request revokes the session, so its retry is unauthorized.
      if (error.code === 'unauthorized' && hasUnknownOutcome.current) {
        store.dispatch(endSession('deletionRequested'));
      }
      hasUnknownOutcome.current ||= !isRejection(error);
    },
  });
}
