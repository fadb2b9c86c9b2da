/** https://www.postgresql.org/docs/current/errcodes-appendix.html */
export const SQL_STATE = {
  featureNotSupported: '0A000',
  uniqueViolation: '23505',
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  undefinedDatabase: '3D000',
  insufficientPrivilege: '42501',
  duplicateDatabase: '42P04',
  undefinedFile: '58P01',
} as const;
