export const ROLE_LABELS = { retailer: 'Retailer', dealer: 'Dealer', distributor: 'Distributor' };
