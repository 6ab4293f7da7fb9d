/** Returns the name of the file in images/ for a product (name and base), a gift or a banner. */
function getImageFileName(...names) {
  return `${names.filter(Boolean).join(' ').toLowerCase().replace(/\W+/g, '-')}.png`;
}

/** Returns the path at which the development servers serve that file. */
function getImageUrl(...names) {
  return `/dev/images/${getImageFileName(...names)}`;
}

module.exports = { getImageFileName, getImageUrl };
