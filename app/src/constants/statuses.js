/** The appearance of every order and redemption status. */
export const STATUS_STYLES = {
  Submitted: { tone: 'accent', icon: 'time' },
  Confirmed: { tone: 'primary', icon: 'checkmark' },
  Dispatched: { tone: 'info', icon: 'cube' },
  Delivered: { tone: 'success', icon: 'checkmark-done' },
  Cancelled: { tone: 'neutral', icon: 'close' },
  Requested: { tone: 'accent', icon: 'time' },
  Approved: { tone: 'primary', icon: 'checkmark' },
  Rejected: { tone: 'danger', icon: 'close' },
};

/** The steps of an order that is not cancelled, in sequence. */
export const ORDER_STEPS = ['Submitted', 'Confirmed', 'Dispatched', 'Delivered'];

export const ORDER_HEADLINES = {
  Submitted: 'Order received',
  Confirmed: 'Being prepared',
  Dispatched: 'On its way',
  Delivered: 'Order delivered',
  Cancelled: 'Order cancelled',
};
