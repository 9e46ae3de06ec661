/** A failure that the app can explain: `code` picks the message and `detail` fills it in. */
export class EngineError extends Error {
  constructor(code, detail = {}) {
    super([code, ...Object.values(detail)].join(': '));
    this.name = 'EngineError';
    this.code = code;
    this.detail = detail;
  }
}
