const { Router } = require('express');

function createHealthRouter({ pool }) {
  const router = Router();

  router.get('/health', (req, res) => res.sendStatus(204));

  router.get('/ready', async (req, res) => {
    await pool.query('SELECT 1');
    res.sendStatus(204);
  });

  return router;
}

module.exports = { createHealthRouter };
