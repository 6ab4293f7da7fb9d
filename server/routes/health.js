const { Router } = require('express');
const { ApiError } = require('../utils/errors');

function createHealthRouter({ pool }) {
  const router = Router();

  router.get('/health', (req, res) => res.sendStatus(204));

  router.get('/ready', async (req, res) => {
    await pool.query('SELECT 1').catch((cause) => {
      throw new ApiError('service_unavailable', { cause });
    });
    res.sendStatus(204);
  });

  return router;
}

module.exports = { createHealthRouter };
