function setCacheControl(value) {
  return (req, res, next) => {
    res.set('Cache-Control', value);
    next();
  };
}

module.exports = { setCacheControl };
