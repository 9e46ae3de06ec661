/** An error that callers tell apart by its `code`. */
export const codedError = (code, {message = code, ...rest} = {}) =>
  Object.assign(new Error(message), {code}, rest);
