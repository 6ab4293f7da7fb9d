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
