// A bridge message is a line of JSON. Base64 file data follows that line, so neither side parses it.

export function encodeMessage({data, ...header}) {
  return data === undefined ? JSON.stringify(header) : `${JSON.stringify(header)}\n${data}`;
}

export function decodeMessage(text) {
  const end = text.indexOf('\n');
  if (end < 0) return JSON.parse(text);
  return {...JSON.parse(text.slice(0, end)), data: text.slice(end + 1)};
}
