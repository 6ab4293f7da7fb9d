// The queries that the real server writes in SQL, over arrays.
const { randomUUID } = require('node:crypto');

const { createNotFoundError } = require('../../server/utils/errors');
const { assertSameRequest } = require('../../server/utils/idempotency');
const { buildPage } = require('../../server/utils/pagination');

function getRowById(rows, id, resourceName) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw createNotFoundError(resourceName);
  return row;
}

function listAccountRows(req, collectionName) {
  return req.data[collectionName].filter((row) => row.accountId === req.account.id);
}

function insertAccountRow(req, collectionName, fields) {
  const row = { id: randomUUID(), accountId: req.account.id, ...fields };
  req.data[collectionName].push(row);
  return row;
}

/** Deletes in place, because a test can hold a reference to `rows`. */
function deleteRows(rows, isMatch) {
  rows.splice(0, rows.length, ...rows.filter((row) => !isMatch(row)));
}

function omitPrivateFields({ accountId, idempotencyKey, requestHash, ...row }) {
  return row;
}

/** Returns the row that the request's idempotency key already created, or null. */
function findReplayedRow(req, collectionName, requestHash) {
  const row = listAccountRows(req, collectionName).find(
    ({ idempotencyKey }) => idempotencyKey === req.get('idempotency-key'),
  );
  if (!row) return null;
  const data = omitPrivateFields(row);
  assertSameRequest({ storedHash: row.requestHash, requestHash, data });
  return data;
}

function matchesFilter(value, filterValue) {
  return filterValue === undefined || value === filterValue;
}

function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\s\p{M}\p{Pd}]/gu, '')
    .toLowerCase();
}

function matchesSearch(texts, search = '') {
  return normalizeSearchText(texts.join('|')).includes(normalizeSearchText(search));
}

/** Pages newest first. Of two rows with one timestamp, the later in `rows` is the newer. */
function getPage(rows, { cursor, limit }, timestampField = 'createdAt') {
  const getTime = (row) => new Date(row[timestampField]).getTime();
  const sortedRows = rows.toReversed().sort((first, second) => getTime(second) - getTime(first));
  const startIndex = sortedRows.findIndex((row) => row.id === cursor) + 1;
  const remainingRows = sortedRows
    .slice(startIndex)
    .map((row) => ({ ...omitPrivateFields(row), cursor: row.id }));
  return buildPage(remainingRows, { limit: limit && Number(limit) });
}

module.exports = {
  getRowById,
  listAccountRows,
  insertAccountRow,
  deleteRows,
  omitPrivateFields,
  findReplayedRow,
  matchesFilter,
  matchesSearch,
  getPage,
};
