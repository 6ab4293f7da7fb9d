import { createNumberFormatters } from '../utils/format';
import { useAccount } from './useAccount';

// Creating an Intl formatter is slow on Hermes, so all components share one set.
const formattersBySettings = new Map();

function selectCompany(account) {
  return account.company;
}

/** Returns `formatCurrency`, `formatMl`, `formatNumber` and `formatCount` in the company's locale. */
export function useFormatters() {
  const { data: company } = useAccount({ enabled: false, select: selectCompany });
  const settingsKey = `${company?.locale} ${company?.currency}`;
  if (!formattersBySettings.has(settingsKey)) {
    formattersBySettings.set(settingsKey, createNumberFormatters(company));
  }
  return formattersBySettings.get(settingsKey);
}
