const path = require('node:path');
const cors = require('cors');
const express = require('express');

/** Serves the sample images, and the sent pushes that the app's fake push service polls for. */
function createDevRouter({ sentPushes }) {
  const router = express.Router();
  router.use(cors());
  router.use('/images', express.static(path.join(__dirname, 'seed', 'images'), { maxAge: '1h' }));

  router.get('/pushes', (req, res) => {
    const lastId = sentPushes.at(-1)?.id ?? 0;
    const afterId = Number(req.query.after ?? lastId);
    res.set('Cache-Control', 'no-store');
    res.json({ lastId, pushes: sentPushes.filter((push) => push.id > afterId) });
  });

  return router;
}

module.exports = { createDevRouter };
