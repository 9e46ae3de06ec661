const MESSAGES = {
  cancelled: () => 'Cancelled.',
  pageKilled: () => 'The engine page stopped.',
  emptyFile: () => 'The file is empty.',
  unreadableFile: () => 'The file is damaged, or is not a photo or video.',
  truncatedFile: () => 'The file is cut off before its end.',
  unsupportedCodec: ({codec}) => `The file uses ${codec}, which is not supported on this device.`,
  tooLarge: ({limit}) => `The file is too large: the limit is ${limit}.`,
  tooLong: ({limit}) => `The video is too long: the limit is ${limit}.`,
  diskFull: () => 'The disk is full.',
  selfCheckFailed: () => 'The engine failed to read and mask its own test plate.',
  blackOutput: () => 'The video came out black on this device.',
  failed: () => 'The job failed.',
};

/** One line for the terminal: the file, if the error names one, and the cause. */
export function describeFailure({code, detail, file, message}) {
  const cause = MESSAGES[code]?.(detail) ?? message;
  return [file && `${file}:`, cause, detail?.reason && `(${detail.reason})`]
    .filter(Boolean)
    .join(' ');
}
