const { failRequests, getButton, holdRequests } = require('./actions');

/** How to put a screen into its loading and error states, and the element that marks each. */
const REQUEST_STATES = [
  {
    state: 'loading',
    interceptRequests: holdRequests,
    getMarker: (page) => page.getByRole('progressbar'),
  },
  {
    state: 'error',
    interceptRequests: failRequests,
    getMarker: (page) => getButton(page, 'Try again'),
  },
];

module.exports = { REQUEST_STATES };
