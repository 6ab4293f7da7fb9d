import { useForm } from 'react-hook-form';

/** The customer or job. A screen owns this form, so the typed text outlives each of its sheets. */
export function useJobForm(savedFormula) {
  return useForm({ values: { jobLabel: savedFormula?.label ?? '' } });
}
