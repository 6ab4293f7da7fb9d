const bcrypt = require('bcrypt');

const BCRYPT_COST = 11;
const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores input after 72 bytes.
const MAX_PASSWORD_BYTES = 72;
// The hash of a discarded random value at BCRYPT_COST. Comparing against it makes an unknown
// e-mail take as long as a wrong password.
const UNMATCHABLE_HASH = '$2b$11$UnWj15aTbRvgqSYTa.NW8eXytCWbxRr1V/4vpBDlKCzl01WOXNwki';

function hashPassword(password) {
  return bcrypt.hash(password, BCRYPT_COST);
}

async function verifyPassword(password, passwordHash) {
  const isMatch = await bcrypt.compare(password, passwordHash ?? UNMATCHABLE_HASH);
  return isMatch && Buffer.byteLength(password) <= MAX_PASSWORD_BYTES;
}

module.exports = { MIN_PASSWORD_LENGTH, MAX_PASSWORD_BYTES, hashPassword, verifyPassword };
