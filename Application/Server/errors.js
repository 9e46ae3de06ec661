/** Every failure that the API answers with: its code, status and message. */
export const ERRORS = {
  invalidInput: [400, 'The request is malformed.'],
  unauthorized: [401, 'Sign in first.'],
  signInRejected: [401, 'The sign-in was not accepted.'],
  banned: [403, 'This account is banned from submitting and reporting.'],
  forbidden: [403, 'Only its author can change a spot.'],
  notFound: [404, 'There is nothing here.'],
  idTaken: [409, 'This id is already in use.'],
  invalidState: [409, 'This is not possible in its present state.'],
  staleRevision: [409, 'The spot has changed since it was opened.'],
  confirmOrdinary: [409, 'This submission earns no reward and must be confirmed.'],
  tooManyPhotos: [409, 'The spot has as many photos as it can take.'],
  tooManyOpenSpots: [409, 'Finish or delete some unpublished spots first.'],
  tooLarge: [413, 'The request is too large.'],
  incomplete: [422, 'The spot lacks some of the basics.'],
  unreadablePhoto: [422, 'The photo is not a whole JPEG, PNG or WebP picture.'],
  legacyInvalid: [422, 'This is not an App Store record of this app.'],
  legacyNotEligible: [422, 'This copy of the app was not a paid download.'],
  rateLimited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'The server failed. Try again later.'],
  providerUnavailable: [502, 'The provider did not answer properly. Try again.'],
  providerNotConfigured: [503, 'This provider has no settings on the server.'],
  backOfficeNotBuilt: [503, 'The back office is not built. Run "npm run build".'],
  unavailable: [503, 'The database is unavailable. Try again.'],
};

/** `fields` and `details` go to the caller; `cause` goes only to the log. */
export class ApiError extends Error {
  constructor(code, {fields, details, cause} = {}) {
    const [status, message] = ERRORS[code];
    super(message, {cause});
    Object.assign(this, {code, status, fields, details});
  }
}

/** Passes a record through, or answers 404 for its absence. */
export function found(record) {
  if (!record) throw new ApiError('notFound');
  return record;
}
